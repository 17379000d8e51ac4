import AppText from './AppText';

const HintText = (props) => <AppText variant="secondary" color="onSurfaceVariant" {...props} />;

export default HintText;
