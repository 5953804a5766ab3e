/* The build replaces each var() that names a colour or type size of constants/theme.ts. */
@import './page.css';
@import './collection.css';
@import './play.css';
@import './controls.css';
