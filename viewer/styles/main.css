/* The build defines the custom properties from constants/theme.ts. */
@import './page.css';
@import './play.css';
@import './controls.css';
