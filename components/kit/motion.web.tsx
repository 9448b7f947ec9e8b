// The gesture and animation libraries are a large download, which a browser can do without.
export { Fragment as FadingIn, Fragment as GestureRoot } from 'react';
