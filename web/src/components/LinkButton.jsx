import { Button } from '@mantine/core';
import { Link } from 'react-router';

const LinkButton = (props) => <Button component={Link} {...props} />;

export default LinkButton;
