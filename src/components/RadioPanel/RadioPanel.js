import FieldFrame from '../FieldFrame/FieldFrame';
import OptionRow from '../OptionRow/OptionRow';
import Panel from '../Panel/Panel';

/** A labelled card of radio buttons. Each of `options` is `{ value, label, caption }`. */
const RadioPanel = ({ label, options, value, onChange }) => (
  <FieldFrame label={label}>
    <Panel variant="list" role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <OptionRow
          key={option.value}
          label={option.label}
          caption={option.caption}
          isChecked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Panel>
  </FieldFrame>
);

export default RadioPanel;
