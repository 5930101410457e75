import { createDatabaseEntries } from './databaseList';

test('sorts by name, ignoring accents and case, with numbers in numeric order', () => {
    const databases = ['Filial 10', 'Zona Sul', 'filial 2', 'Água', 'Filial'].map((name, index) => ({
        id: `db${index}`,
        name
    }));

    const names = createDatabaseEntries(databases).map(({ database }) => database.name);

    expect(names).toEqual(['Água', 'Filial', 'filial 2', 'Filial 10', 'Zona Sul']);
});
