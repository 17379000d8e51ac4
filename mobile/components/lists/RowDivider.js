import { Divider } from 'react-native-paper';

const RowDivider = () => <Divider bold horizontalInset />;

export default RowDivider;
