// Metro compiles the stylesheet; tests find elements by role and text, and need no styles.
module.exports = {};
