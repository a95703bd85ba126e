const { definingFiles } = require('./packages-by-name');

test.each(['@portal/contract', '@portal/domain'])(
  'each name of %s leads to the same value as its index gives',
  (packageName) => {
    const files = definingFiles();
    const found = Object.entries(require(packageName)).flatMap(([name, value]) => {
      const file = files.get(`${packageName}/${name}`);
      return file ? { name, isSame: require(file)[name] === value } : [];
    });
    expect(found.length).toBeGreaterThan(20);
    expect(found.filter(({ isSame }) => !isSame)).toEqual([]);
  },
);
