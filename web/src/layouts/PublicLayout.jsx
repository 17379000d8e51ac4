import { Outlet } from 'react-router';

import Footer from './Footer.jsx';
import Header from './Header.jsx';
import classes from './layouts.module.css';

const PublicLayout = ({ children = <Outlet /> }) => (
    <div className={classes.root}>
        <Header />
        <main className={classes.main}>{children}</main>
        <Footer />
    </div>
);

export default PublicLayout;
