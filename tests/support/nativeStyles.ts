// Stands in for global.css, which Metro compiles and jest cannot.
export {};
