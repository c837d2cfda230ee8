import screens from '../screens/jest.config.js';

export default {
  ...screens,
  projects: screens.projects.map((project) => ({
    ...project,
    roots: [...project.roots, 'test/routes'],
    testMatch: ['<rootDir>/test/routes/*.test.tsx'],
  })),
};
