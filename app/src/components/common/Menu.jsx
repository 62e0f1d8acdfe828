import { useText } from '../../hooks/useText';
import { openLink } from '../../navigation/links';
import { byOrder, contributions } from '../../registry';
import Row from './Row';
import Section from './Section';

/** The rows that features contribute to these `groups` of a tab. */
const Menu = ({ groups }) => {
  const { t } = useText();
  return groups.map(group => (
    <Section key={group} group title={t(`menu.${group}`)}>
      {contributions('menu')
        .filter(entry => entry.group === group)
        .sort(byOrder)
        .map(({ icon, tone, title, hint, link }) => (
          <Row
            key={link}
            icon={icon}
            tone={tone}
            title={t(title)}
            subtitle={hint && t(hint)}
            onPress={() => openLink(link)}
          />
        ))}
    </Section>
  ));
};

export default Menu;
