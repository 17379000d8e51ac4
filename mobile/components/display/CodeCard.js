import Card from '../layout/Card';
import Stack from '../layout/Stack';
import AppText from './AppText';

/** Shows a code that people read aloud or copy. */
const CodeCard = ({ label, code, children }) => (
    <Card isHighlighted>
        <Stack gap="xs">
            <AppText variant="label" color="primary" isCentered>
                {label}
            </AppText>
            <AppText variant="figure" selectable isCentered isCompact>
                {code}
            </AppText>
        </Stack>
        {children}
    </Card>
);

export default CodeCard;
