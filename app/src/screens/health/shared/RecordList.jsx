import { useUnsent } from '../../../api/writes';
import Button from '../../../components/common/Button';
import ListScreen from '../../../components/common/ListScreen';
import ReadOnlyNotice from '../../../components/common/ReadOnlyNotice';
import UnsentCard from '../../../components/common/UnsentCard';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import { openLink } from '../../../navigation/links';

/** A member's goals or conditions, unsent ones first. `name` is both its texts' and its link's. */
const RecordList = ({ name, icon, query, items = [], unsentKind, unsentTitle, renderItem }) => {
  const { t } = useText();
  const { member } = useFamily();
  const waiting = useUnsent(unsentKind)
    .filter(({ body }) => body.memberId === member.id && !items.some(({ id }) => id === body.id))
    .map(write => ({ id: write.id, write }));
  return (
    <ListScreen
      title={t(`${name}.title`)}
      switcher
      query={query}
      items={[...waiting, ...items]}
      renderItem={item =>
        item.write ? (
          <UnsentCard write={item.write} title={unsentTitle(item.write.body)} />
        ) : (
          renderItem(item)
        )
      }
      header={member.readOnly ? <ReadOnlyNotice member={member} /> : undefined}
      empty={{ icon, title: t(`${name}.none`), hint: t(`${name}.noneHint`) }}
      footer={
        !member.readOnly && (
          <Button
            icon="plus"
            title={t(`${name}.add`)}
            onPress={() => openLink(`rafiq://${name}/new`)}
          />
        )
      }
    />
  );
};

export default RecordList;
