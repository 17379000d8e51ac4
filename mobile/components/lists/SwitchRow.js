import { Switch } from 'react-native-paper';

import ListRow from './ListRow';

const SwitchRow = ({ value, onChange, isDisabled, ...rowProps }) => (
    <ListRow
        {...rowProps}
        accessible={false}
        role="none"
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        controls={
            <Switch
                aria-label={rowProps.title}
                value={value}
                disabled={isDisabled}
                onValueChange={onChange}
            />
        }
    />
);

export default SwitchRow;
