import xor from 'lodash/xor';
import FieldFrame from '../../components/FieldFrame/FieldFrame';
import OptionRow from '../../components/OptionRow/OptionRow';
import Panel from '../../components/Panel/Panel';

const FieldChecklist = ({ label, fields, checkedIds, onChange }) => (
  <FieldFrame label={label}>
    <Panel variant="list" role="group" aria-label={label}>
      {fields.map((field) => (
        <OptionRow
          key={field.id}
          role="checkbox"
          label={field.label}
          isChecked={checkedIds.includes(field.id)}
          onPress={() => onChange(xor(checkedIds, [field.id]))}
        />
      ))}
    </Panel>
  </FieldFrame>
);

export default FieldChecklist;
