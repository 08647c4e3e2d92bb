process.env.APP_VARIANT = 'development';

const { require: requireTypeScript } = require('tsx/cjs/api');

const { name, slug, version, scheme, extra } = requireTypeScript(
    '../app.config.ts',
    __filename,
).default;

// This root only serves JavaScript. The development build's native settings come from the parent.
module.exports = {
    name,
    slug,
    version,
    scheme,
    extra,
    platforms: ['ios', 'android', 'web'],
    web: { output: 'single' },
};
