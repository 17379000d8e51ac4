import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

import { useColors } from '../../src/theme';

const Icon = ({ name, size = 24, color = 'onSurface' }) => (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={useColors()[color]} />
);

export default Icon;
