import './src/native/main';
