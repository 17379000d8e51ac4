import { TouchableRipple } from 'react-native-paper';

/** The base of everything that can be pressed. It shows the platform's press feedback. */
const Touchable = ({ role = 'button', children, ...props }) => (
    <TouchableRipple role={role} borderless {...props}>
        <>{children}</>
    </TouchableRipple>
);

export default Touchable;
