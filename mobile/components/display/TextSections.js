import Card from '../layout/Card';
import Stack from '../layout/Stack';
import AppText from './AppText';
import HintText from './HintText';

/** Shows `{ title, body }` sections of a notice. */
const TextSections = ({ sections }) => (
    <Card>
        <Stack gap="lg">
            {sections.map(({ title, body }) => (
                <Stack key={title} gap="xs">
                    <AppText role="heading" variant="bodyBold">
                        {title}
                    </AppText>
                    <HintText>{body}</HintText>
                </Stack>
            ))}
        </Stack>
    </Card>
);

export default TextSections;
