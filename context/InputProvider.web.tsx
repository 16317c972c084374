import { Fragment } from 'react';

/** In a browser, neither gestures nor the keyboard need a provider. */
const InputProvider = Fragment;

export default InputProvider;
