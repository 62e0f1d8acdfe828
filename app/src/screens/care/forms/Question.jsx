import { isAnswered, MAX_ANSWER_LENGTH } from '@rafiq/rules/forms/schemas';
import { useWatch } from 'react-hook-form';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import ControlField from '../../../components/form/ControlField';
import DatePicker from '../../../components/form/DatePicker';
import Select from '../../../components/form/Select';
import TextField from '../../../components/form/TextField';
import Tiles from '../../../components/form/Tiles';
import { useText } from '../../../hooks/useText';

const MOST_TILES = 3;

/** What a choice or a yes/no question offers, as `{ value, label }`. */
export const optionsOf = ({ type, options }, { t, local }) =>
  type === 'yesNo'
    ? [
        { value: true, label: t('common.yes') },
        { value: false, label: t('common.no') },
      ]
    : options?.map(option => ({ value: option.value, label: local(option, 'label') }));

const Picked = ({ question, ...field }) => {
  const text = useText();
  const { form, name, label } = field;
  const value = useWatch({ control: form.control, name });
  const options = optionsOf(question, text);
  const listed = options?.length > MOST_TILES ? Select : Tiles;
  return (
    <>
      <ControlField {...field} {...(options ? { as: listed, options } : { as: DatePicker })} />
      {!question.required && isAnswered(value) && (
        <Button
          kind="plain"
          small
          title={text.t('forms.clear')}
          label={`${text.t('forms.clear')}: ${label}`}
          onPress={() => form.setValue(name, '', { shouldDirty: true })}
        />
      )}
    </>
  );
};

const Question = ({ form, question, onLayout }) => {
  const { t, local } = useText();
  const asked = local(question, 'label');
  const label = question.required ? asked : t('forms.optional', { label: asked });
  const field = { form, name: `answers.${question.key}`, label };
  const typed = {
    text: { multiline: true },
    // The decimal keypad of an iPhone has no minus sign.
    number: {
      keyboardType: question.min < 0 ? 'numbers-and-punctuation' : 'decimal-pad',
      ltr: true,
    },
  }[question.type];
  return (
    <Card onLayout={onLayout}>
      {typed ? (
        <TextField {...field} {...typed} maxLength={MAX_ANSWER_LENGTH} />
      ) : (
        <Picked question={question} {...field} />
      )}
    </Card>
  );
};

export default Question;
