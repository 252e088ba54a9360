export default `
create index on media ("companyId", "createdAt") where tag = 'damage' and "createdAt" is not null;
`;
