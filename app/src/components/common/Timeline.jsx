import { StyleSheet, View } from 'react-native';
import { useText } from '../../hooks/useText';
import { colors, space } from '../../styles/tokens';
import IconDisc from './IconDisc';
import Stack from './Stack';
import Text from './Text';

/** A record's history: `steps` of `{ title, detail, at, icon, tone }`, oldest first. */
const Timeline = ({ steps }) => {
  const { date } = useText();
  return (
    <View>
      {steps.map(({ title, detail, at, icon = 'check', tone }, index) => {
        const last = index === steps.length - 1;
        return (
          <Stack key={index} row align="stretch" accessible>
            <View style={styles.rail}>
              <IconDisc icon={icon} tone={tone} size={28} />
              {!last && <View style={styles.line} />}
            </View>
            <Stack grow gap={0} style={!last && styles.spaced}>
              <Text variant="strong">{title}</Text>
              {Boolean(detail) && <Text>{detail}</Text>}
              {Boolean(at) && <Text variant="small">{date(at, 'dateTime')}</Text>}
            </Stack>
          </Stack>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  spaced: { paddingBottom: space.lg },
});

export default Timeline;
