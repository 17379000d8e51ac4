import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import omit from 'lodash/omit';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Icon } from '../components';
import { useText } from '../src/hooks/useText';
import { SPACING } from '../src/theme';
import ScreenStack from './ScreenStack';

const { Navigator, Screen } = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 60;

const getTabColor = (isFocused) => (isFocused ? 'primary' : 'onSurfaceVariant');

const buildTabOptions = (icon, label) => ({
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => <Icon name={icon} color={getTabColor(focused)} />,
    tabBarLabel: ({ focused }) => (
        <AppText
            variant="captionBold"
            color={getTabColor(focused)}
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.label}
        >
            {label}
        </AppText>
    ),
});

/** Each of `tabs` is a stack that starts at its `component` and can open any of `detailScreens`. */
const TabNavigator = ({ tabs, detailScreens }) => {
    const { t } = useText();
    const insets = useSafeAreaInsets();

    return (
        <Navigator
            screenOptions={{
                headerShown: false,
                tabBarLabelPosition: 'below-icon',
                tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
            }}
        >
            {tabs.map(({ name, component, icon, labelKey }) => (
                <Screen key={name} name={`${name}Tab`} options={buildTabOptions(icon, t(labelKey))}>
                    {() => (
                        <ScreenStack
                            screens={{ [name]: component, ...omit(detailScreens, name) }}
                        />
                    )}
                </Screen>
            ))}
        </Navigator>
    );
};

// The negative margin lets a long label use the padding of its tab.
const styles = StyleSheet.create({
    label: { marginTop: 2, marginHorizontal: -SPACING.xs, maxWidth: '120%' },
});

export default TabNavigator;
