// Only the browser preview reads this file; Metro compiles global.css through NativeWind.
module.exports = {plugins: {tailwindcss: {}}};
