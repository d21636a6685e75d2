# Model-written: what each guide, or the region that it is the gateway to, brings to mind.
# Help me choose matches moods against these and shows them after "Think", so each is a noun phrase.
reykjavik: >-
  the Blue Lagoon, the Golden Circle, the Ring Road, lava fields, moss, black beaches, basalt
  columns, steaming ground, sulphur, the smell of eggs, tectonic plates, elves and trolls, woolly
  jumpers, knitting, Björk, Sigur Rós, Walter Mitty, Interstellar, shaggy ponies, moonscapes, ice
  caves, fermented shark, milky blue pools, a land of fire and ice
tromso: >-
  the Arctic Circle, the polar night, green skies, dog sleds, orcas, the Sámi, polar explorers, the
  Hurtigruten, ski touring, snowmobiles, blue twilight, months of darkness
lofoten: >-
  red huts on stilts, fishermen's cabins, rorbuer, drying cod, peaks rising from the sea, Arctic
  surfing, sea eagles, the Arctic Circle, a sun that never sets, wild camping
bergen: >-
  fjords, Flåm, wooden wharves, Trolltunga, trolls, Grieg, the film Frozen, Elsa, Arendelle, rain,
  the Hurtigruten, fish markets, knitwear, steep cliffs, the fjord railway
oslo: >-
  Munch, The Scream, polar ships, floating saunas, cross-country skiing, the Nobel Peace Prize,
  Nordic noir
rovaniemi: >-
  Santa's village, elves, reindeer sleighs, glass igloos, huskies, log cabins, snowmobiles, frozen
  lakes, ice fishing, the Arctic Circle, snowy forests, Rudolph, cloudberries, a Christmas post
  office, sleigh bells, a glass roof under the sky, hot berry juice
helsinki: >-
  Moomins, Marimekko, Aalto, Sibelius, lakeside saunas, birch forests, heavy metal, public
  libraries, personal space, ice holes, the happiest people, rye bread, smoked fish, rolling in the
  snow
stockholm: >-
  ABBA, the Vasa, the archipelago, meatballs, Pippi Longstocking, red cottages, Midsummer, cardamom
  buns, Nordic noir, the Nobel Prize, Kiki's Delivery Service, crayfish, pale wood, open sandwiches,
  smoked fish, pickled herring
gothenburg: Liseberg, Volvo, shellfish, granite islands, cinnamon buns
copenhagen: >-
  Noma, New Nordic cooking, Nyhavn, Tivoli, the Little Mermaid, Hans Christian Andersen, cargo
  bikes, bike lanes, designer chairs, lamps, smørrebrød, sourdough, bakeries, cardamom buns, harbour
  baths, candles, Hamlet, Nordic noir, foraging, urban planning, the happiest people, colourful
  harbours, open sandwiches
tallinn: >-
  turrets, medieval taverns, bog walks, marzipan, start-ups, orange roofs, the KGB, smoke saunas,
  dark rye bread, smoked fish
riga: >-
  Art Nouveau, Black Balsam, Zeppelin hangars, Jūrmala, bobsleigh runs, amber, shooting ranges, dark
  rye bread, smoked fish
vilnius: >-
  baroque spires, Trakai, Užupis, the Hill of Crosses, pink soup, amber, the KGB, Litvak history
prague: >-
  Charles Bridge, an astronomical clock, clock towers, a hundred spires, Kafka, Mucha, Dvořák,
  pilsner, beer spas, absinthe, alchemists, the Golem, marionettes, Bohemia, Český Krumlov, a bone
  church, red roofs, Karlovy Vary, gargoyles, skulls and bones, cheap beer
budapest: >-
  thermal baths, ruin bars, goulash, paprika, Sziget, Tokaji, Liszt, grand cafés, chess in the pool,
  faded grandeur, Wes Anderson, chimney cake, escape rooms, outdoor baths, the Danube at night, bars
  in ruined buildings, steaming outdoor pools
bratislava: a hilltop castle, the UFO bridge, sheep's cheese dumplings, shooting ranges
krakow: >-
  Auschwitz, Schindler's factory, salt mines, cellar bars, milk bars, Zakopane, the Tatras, John
  Paul II, klezmer, a dragon, shooting ranges
warsaw: Chopin, the Uprising, the Ghetto, Marie Curie, milk bars, socialist realism, neon signs
gdansk: amber, Solidarity, shipyards, Malbork, Teutonic knights, Sopot pier, Hanseatic gables
wroclaw: dwarf statues, bridges, a market square
brasov: >-
  Transylvania, Bran Castle, Vlad the Impaler, the Carpathians, brown bears, wolves, fortified
  churches, haystacks, horse carts, the Transfăgărășan, dark forests, Count Dracula, garlic and bats
bucharest: Ceaușescu's palace, socialist blocks, Therme, old town bars
chisinau: underground wine cellars, Transnistria, Soviet mosaics, Soviet bus stops
tbilisi: >-
  supras, long toasts, amber wine, clay jars, cheese bread, sulphur baths, wooden balconies,
  Kazbegi, Svaneti, stone towers, polyphonic singing, Bassiani, Soviet mosaics, Soviet bus stops,
  Gudauri, the cradle of wine, wine from clay pots, soup dumplings, endless feasts
yerevan: >-
  Ararat, ancient monasteries, brandy, lavash, apricots, pomegranates, Soviet modernism, Soviet bus
  stops, chess, early Christianity
baku: >-
  the Flame Towers, mud volcanoes, the Caspian, fire temples, oil barons, Zaha Hadid, caviar,
  carpets
moscow: Red Square, the Kremlin, onion domes, the Bolshoi, the Trans-Siberian
saint-petersburg: the Hermitage, the tsars, Dostoevsky, Fabergé eggs, white nights
kyiv: golden domes, borscht, cave monasteries
