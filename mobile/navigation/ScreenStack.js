import { createStackNavigator } from '@react-navigation/stack';
import pick from 'lodash/pick';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

const { Navigator, Screen } = createStackNavigator();

const RECORD_PARAMS = [
    'applicationId',
    'classId',
    'invoiceId',
    'joinCode',
    'notificationId',
    'routeId',
    'runId',
    'statusToken',
    'studentId',
];

/** Each record has its own instance of a screen, so that no state passes from one to another. */
const getRecordId = ({ params }) =>
    Object.values(pick(params, RECORD_PARAMS)).join('/') || undefined;

/** A stack of `screens`, which maps route names to components. It starts at the first. */
const ScreenStack = ({ screens }) => {
    const isMotionReduced = useTheme().animation.scale === 0;
    return (
        <Navigator
            screenOptions={{
                headerShown: false,
                cardStyle: styles.card,
                animation: isMotionReduced ? 'none' : undefined,
            }}
        >
            {Object.entries(screens).map(([name, component]) => (
                <Screen key={name} name={name} component={component} getId={getRecordId} />
            ))}
        </Navigator>
    );
};

const styles = StyleSheet.create({ card: { flex: 1 } });

export default ScreenStack;
