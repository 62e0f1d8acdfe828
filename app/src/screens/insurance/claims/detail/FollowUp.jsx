import Notice from '../../../../components/common/Notice';
import Screen from '../../../../components/common/Screen';
import { useFamily } from '../../../../hooks/useFamily';
import { useClaim } from '../useClaims';
import { useOpenedDraft } from '../useDraftForm';

/** Loads a claim and the draft of its reply or appeal, and hands both to that `Form`. */
const FollowUp = ({ Form, name, title, params: { id, replaces } }) => {
  const { member } = useFamily();
  const query = useClaim(id, member.id);
  const key = `${id}.${name}`;
  const opened = useOpenedDraft(draft => draft.key === key, replaces);
  if (!query.data || opened.data === undefined) {
    return (
      <Screen title={title} query={query.data ? opened : query}>
        {() => null}
      </Screen>
    );
  }
  const { values, refusal } = opened.data ?? {};
  const write = { lane: id, editLink: `rafiq://claims/${id}/${name}` };
  return (
    <Form title={title} claim={query.data} draftKey={key} start={values} write={write}>
      {refusal && <Notice tone="error" message={refusal.message} />}
    </Form>
  );
};

export default FollowUp;
