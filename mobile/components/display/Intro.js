import Stack from '../layout/Stack';
import AppText from './AppText';
import HintText from './HintText';

/** The heading of a form or a step. */
const Intro = ({ caption, title, message }) => (
    <Stack gap="xs">
        {caption && <HintText>{caption}</HintText>}
        <AppText role="heading" variant="title">
            {title}
        </AppText>
        {message && <AppText color="onSurfaceVariant">{message}</AppText>}
    </Stack>
);

export default Intro;
