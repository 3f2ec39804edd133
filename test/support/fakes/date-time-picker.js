import { TextInput } from 'react-native';

const InlinePicker = ({ label, value, onChange }) => (
  <TextInput aria-label={label} value={value} onChangeText={onChange} />
);

export const fakeDateTimePicker = { InlinePicker };
