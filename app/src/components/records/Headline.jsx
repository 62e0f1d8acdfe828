import LeadingDisc from '../common/LeadingDisc';
import Stack from '../common/Stack';

/** The top of a record's card: a tinted tile beside `children`, its lines of text. */
const Headline = ({ icon, tone, trailing, children }) => (
  <Stack row>
    <LeadingDisc square size={54} icon={icon} tone={tone} />
    <Stack grow gap={2}>
      {children}
    </Stack>
    {trailing}
  </Stack>
);

export default Headline;
