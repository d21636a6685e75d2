# Model-written: other names of states and provinces, under the country and GeoNames' name.
# They are searched, and they pair a region with its own public holidays.
AT Carinthia: Kärnten
AT Styria: Steiermark
BA Federation of B&H: Federation of Bosnia and Herzegovina
BA Srpska: Republika Srpska
BR Federal District: Distrito Federal
CA Newfoundland and Labrador: Newfoundland
CA Prince Edward Island: PEI
DE Bavaria: Bayern
DE Hesse: Hessen
DE Lower Saxony: Niedersachsen
DE North Rhine-Westphalia: Nordrhein-Westfalen, NRW
DE Saxony: Sachsen
DE Saxony-Anhalt: Sachsen-Anhalt
DE Thuringia: Thüringen
ES Andalusia: Andalucía
ES Balearic Islands: Balearics, Baleares
ES Castille and León: Castile and León, Castilla y León
ES Castille-La Mancha: Castile-La Mancha, Castilla-La Mancha
ES Catalonia: Catalunya, Cataluña
ES Navarre: Navarra, Navarra Chartered Community
ES Valencia: Valencian Community
IN Andaman and Nicobar: Andaman and Nicobar Islands
IT Basilicate: Basilicata
IT Lombardy: Lombardia
IT Piedmont: Piemonte
IT The Marches: Marche, Le Marche
MY Melaka: Malacca
NZ West Coast: Westland
