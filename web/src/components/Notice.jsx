import { Alert, Group, Text } from '@mantine/core';
import {
    mdiAlertCircleOutline,
    mdiAlertOutline,
    mdiCheckCircleOutline,
    mdiInformationOutline,
} from '@mdi/js';

import Icon from './Icon.jsx';

const ICONS = {
    error: mdiAlertCircleOutline,
    warning: mdiAlertOutline,
    success: mdiCheckCircleOutline,
    info: mdiInformationOutline,
};

const Notice = ({ color, title, action, children }) => (
    <Alert
        className="screen-only"
        role={color === 'error' ? 'alert' : 'status'}
        color={color}
        title={title}
        icon={<Icon path={ICONS[color]} />}
    >
        <Text component="div" size="sm" c={color}>
            {children}
        </Text>
        {action && <Group mt="sm">{action}</Group>}
    </Alert>
);

export default Notice;
