import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { switchMember } from '../../api/session';
import { useFamily } from '../../hooks/useFamily';
import { useText } from '../../hooks/useText';
import { colors, radius } from '../../styles/tokens';
import Avatar from './Avatar';
import Icon from './Icon';
import Press from './Press';
import Row from './Row';
import Sheet from './Sheet';

const PersonSwitcher = () => {
  const { t, local } = useText();
  const { members, member } = useFamily();
  const [open, setOpen] = useState(false);
  const name = local(member, 'fullName');
  if (members.length === 1) return <Avatar name={name} />;

  const choose = ({ id }) => {
    setOpen(false);
    switchMember(id);
  };
  return (
    <>
      <Press onPress={() => setOpen(true)}>
        <View role="img" aria-label={t('family.switchFrom', { name })}>
          <Avatar name={name} />
        </View>
        <View style={styles.badge}>
          <Icon name="chevron-down" size={16} color="primary" />
        </View>
      </Press>
      {open && (
        <Sheet title={t('family.switch')} onClose={() => setOpen(false)}>
          {members.map(one => (
            <Row
              key={one.id}
              role="radio"
              aria-checked={one === member}
              leading={<Avatar name={local(one, 'fullName')} size={40} />}
              title={local(one, 'fullName')}
              subtitle={[t(`relation.${one.relation}`), one.readOnly && t('family.readOnly')]
                .filter(Boolean)
                .join(' · ')}
              trailing={one === member && <Icon name="check-circle" color="primary" />}
              onPress={() => choose(one)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    bottom: -2,
    end: -4,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});

export default PersonSwitcher;
