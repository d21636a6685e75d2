# Model-written: what each guide, or the region that it is the gateway to, brings to mind.
# Help me choose matches moods against these and shows them after "Think", so each is a noun phrase.
rome: >-
  the Colosseum, the Forum, emperors, legions, togas, Latin, the Vatican, the Pope, the Sistine
  Chapel, the Trevi Fountain, fountains, Roman Holiday, Audrey Hepburn, Fellini, Vespas, piazzas,
  trattorias, cacio e pepe, Bernini, catacombs, Lizzie McGuire, espresso, chariots, the Roman
  Empire, gladiators, coins in fountains, arenas, ruins on every corner
florence: >-
  Tuscany, the Uffizi, the Duomo, Dante, frescoes, leather workshops, Chianti, bistecca, terracotta
  roofs, marble statues, Leonardo, Raphael, Galileo, trattorias, sketchbooks
siena: >-
  Tuscany, cypress trees, rolling hills, hill towns, stone villas, agriturismi, Brunello, Chianti,
  the Palio, pecorino, the olive harvest, sunflowers, Under the Tuscan Sun, long lunches, San
  Gimignano, Umbria, a long table, cypress avenues, gravel drives, golden hills
venice: >-
  gondolas, masks, masquerade balls, the Biennale, Murano glass, Burano, palazzi, cicchetti,
  Casanova, Vivaldi, Titian, Canaletto, a sinking city, streets of water, faded grandeur, car-free
  lanes, bellinis, prosecco, the Orient Express, boats instead of cars, bridges, striped gondoliers,
  foggy canals
amalfi-coast: >-
  Positano, Capri, Sorrento, Ravello, lemon trees, cliffside terraces, linen shirts, wooden boats,
  hairpin roads, convertibles, headscarves, striped parasols, The Talented Mr Ripley, bougainvillea,
  spaghetti with clams
lake-como: >-
  lakeside villas, wooden speedboats, George Clooney, Bellagio, grand hotels, old money, linen
  shirts, terraced gardens, lake steamers, wisteria, the Italian lakes, weddings, Call Me by Your
  Name summers, an Italian summer
dolomites: >-
  rifugi, mountain huts, via ferrata, jagged peaks, Alpine meadows, wildflowers, South Tyrol, the
  Alta Via, hairpin passes, the Giro, famous climbs, alpenglow, larches, dumplings, spa hotels, cows
  with bells
naples: >-
  Vesuvius, Pompeii, Herculaneum, margherita, Maradona, Elena Ferrante, My Brilliant Friend, laundry
  across alleys, scooters, sfogliatella, Ischia, Procida, a working port, wood-fired ovens, a town
  buried in ash, plaster casts
milan: >-
  Fashion Week, Prada, Gucci, Armani, catwalks, La Scala, The Last Supper, San Siro, risotto,
  Campari, the furniture fair, Monza, tailors
cinque-terre: >-
  pastel villages, cliff paths, pesto, focaccia, anchovies, fishing boats, Portofino, terraced
  vineyards, the Italian Riviera
bologna: >-
  porticoes, fresh pasta, tagliatelle, lasagne, mortadella, Parma ham, prosciutto, balsamic vinegar,
  Modena, Lamborghini, Ducati, rolling pins, grandmothers' cooking
bari: >-
  Puglia, trulli, orecchiette, burrata, masserie, olive trees, whitewashed towns, Matera, the heel
  of Italy, grandmothers' cooking, a long table
cagliari: Sardinia, clear coves, flamingos, nuraghi, centenarians, pecorino
catania: >-
  Sicily, Etna, Taormina, The White Lotus, granita, arancini, cannoli, pistachios, baroque towns,
  Montalbano, Syracuse, The Godfather, blood oranges
palermo: >-
  Sicily, The Godfather, the Mafia, cannoli, arancini, crumbling palazzi, golden mosaics, noisy
  markets, The Leopard, faded grandeur, puppets, Greek temples
genoa: pesto, focaccia, Columbus, dark alleys, a working port, Portofino, an aquarium
pisa: the Leaning Tower, Galileo, Lucca, Puccini, a tower that leans
trieste: coffee houses, James Joyce, the Habsburgs, the bora, faded grandeur
turin: >-
  Piedmont, white truffles, Barolo, nebbiolo, vermouth, gianduja, Fiat, Juventus, the Shroud, Slow
  Food, arcades, hazelnuts
verona: Romeo and Juliet, balconies, open-air opera, Aida, Amarone, Lake Garda, love letters
san-marino: a tiny country, hilltop towers, postage stamps
malta: >-
  the Knights of St John, Valletta, Gozo, honey-coloured stone, wooden balconies, megalithic
  temples, wreck dives, the Blue Lagoon, crusaders, village festas, English schools
barcelona: >-
  the Sagrada Família, Gaudí, Catalonia, La Rambla, Camp Nou, Messi, Picasso, Miró, Dalí, cava,
  vermouth, a city beach, Primavera Sound, the Costa Brava, Girona, human towers, skateboarding,
  mosaics, an unfinished cathedral, melting buildings, skate plazas
madrid: >-
  the Prado, Velázquez, Goya, Guernica, the Bernabéu, churros, vermouth, late dinners, rooftop
  terraces, Toledo, Don Quixote, cured ham, Almodóvar, Money Heist, bullfights, dinner at eleven
seville: >-
  Andalusia, orange trees, orange blossom, Holy Week processions, Semana Santa, the Feria, tiled
  patios, fans and castanets, Spanish guitars, bullrings, Carmen, al-Andalus, sherry, polka dots,
  Dorne, bar hopping, small plates, stamping heels, bullfights, ruffled dresses, hand claps
granada: >-
  the Alhambra, al-Andalus, the Moors, free tapas, cave flamenco, tea houses, courtyards and
  fountains, the Sierra Nevada, Lorca, geometric tiles, Spanish guitars
cordoba: >-
  the Mezquita, al-Andalus, the Moors, the caliphate, striped arches, flowered patios, geraniums,
  orange blossom, Sephardic history
malaga: >-
  the Costa del Sol, Marbella, Picasso, grilled sardines, chiringuitos, white villages, Ronda, the
  Caminito del Rey, a city beach, Holy Week processions, mild winters
valencia: >-
  paella, horchata, Las Fallas, La Tomatina, a tomato fight, Calatrava, oranges, a city beach, an
  aquarium, cycle paths, the Costa Blanca, throwing tomatoes, burning effigies
mallorca: >-
  the Balearics, calas, fincas, almond blossom, the Tramuntana, road bikes, famous climbs, Sa
  Calobra, Magaluf, villas with pools, Love Island, pine-backed coves, shallow bays, deep-water
  soloing
ibiza: >-
  the Balearics, superclubs, DJs, sunset sets, Pacha, Formentera, hippy markets, closing parties,
  house music
tenerife: >-
  Teide, Siam Park, black sand, winter sun, pilot whales, banana plantations, La Gomera, mild
  winters, observatories
gran-canaria: >-
  the Maspalomas dunes, winter sun, drag shows, mild winters, naturist beaches, a city beach
lanzarote: >-
  lava fields, César Manrique, moonscapes, white villages, winter sun, triathlons, Fuerteventura,
  trade winds, cactus gardens, mild winters
bilbao: the Guggenheim, Gehry, titanium curves, the Basque Country, Rioja, txakoli, old shipyards
san-sebastian: >-
  pintxos, Michelin stars, La Concha, burnt cheesecake, cider houses, txakoli, a city beach, the
  Basque Country, Rioja, Biarritz, anchovies, bar hopping, small plates, bites on toothpicks
santiago-de-compostela: >-
  the Camino, the Way of St James, scallop shells, pilgrims, yellow arrows, walking for days,
  blisters, Galicia, octopus, albariño, green Spain
lisbon: >-
  yellow trams, azulejos, tiled façades, seven hills, miradouros, custard tarts, grilled sardines,
  tinned fish, saudade, Pessoa, Sintra, ginjinha, the navigators, Fátima, Nazaré, giant waves,
  Ericeira, start-ups, mournful singing, steep streets, tiled taverns, pastel houses
porto: >-
  port lodges, the Douro, terraced vineyards, iron bridges, blue tiles, francesinha, vinho verde,
  Livraria Lello, the Portuguese Camino, tawny, grilled sardines
algarve: >-
  golden cliffs, sea caves, Albufeira, villas with pools, piri-piri chicken, cataplana, fairways,
  surf camps, mild winters, rock pools, van life, the Fishermen's Trail
madeira: >-
  levadas, laurel forest, flowers, eternal spring, wicker toboggans, poncha, Ronaldo, peaks above
  the clouds, natural pools, mild winters, cliff walks
sao-miguel: >-
  the Azores, crater lakes, hydrangeas, green pastures, dairy cows, fumaroles, sulphur, sperm
  whales, pineapples, the mid-Atlantic, steaming ground
coimbra: student capes, a baroque library, an old university
athens: >-
  the Parthenon, Socrates, Plato, Aristotle, Athena, Apollo, Delphi, the oracle, democracy, Homer,
  Sparta, marble columns, the first Olympics, the original marathon, the classics, rooftop cinemas,
  moussaka, ferries to the islands, gods and heroes, smashing plates
santorini: >-
  the caldera, Oia, blue domes, white villages, cave suites, plunge pools, sunsets, donkeys,
  Atlantis, the Cyclades, the Aegean, assyrtiko, flying dresses, white walls, blue doors, infinity
  pools, white chapels
mykonos: >-
  windmills, beach clubs, the Cyclades, the Aegean, white lanes, bougainvillea, Delos, day beds,
  white walls, blue doors, octopus drying on a line
chania: >-
  Crete, a Venetian harbour, pink sand, the Samaria Gorge, raki, olive oil, Zorba, harbour tavernas,
  grilled octopus, goats, wild thyme, octopus drying on a line, tables by the water
heraklion: Crete, Knossos, the Minoans, the labyrinth, Malia, Spinalonga, Zorba
corfu: >-
  the Durrells, the Ionian, olive groves, cypress trees, Paxos, flotillas, pebble coves, the
  Odyssey, Kavos, villas with pools, harbour tavernas, tables by the water
rhodes: >-
  crusaders, the Knights of St John, Lindos, Symi, the Colossus, the Dodecanese, the Aegean,
  Faliraki, harbour tavernas
thessaloniki: >-
  Alexander the Great, Mount Olympus, Meteora, clifftop monasteries, Halkidiki, bougatsa, Byzantine
  icons, St Paul
paphos: >-
  Aphrodite, Roman mosaics, halloumi, meze, turtles, late-season sun, mild winters, the Troodos
nicosia: a divided capital, the Green Line, halloumi
dubrovnik: >-
  city walls, orange roofs, King's Landing, sea kayaks, cliff bars, Porco Rosso, Kiki's Delivery
  Service, marble streets
split: >-
  Diocletian's Palace, Hvar, Brač, Yacht Week, yacht charters, flotillas, pebble coves, Krka, cliff
  jumping, island ferries
zagreb: Plitvice, Advent stalls, the Museum of Broken Relationships, café terraces
kotor: a fjord-like bay, cats, fortress steps, Perast, Budva, Durmitor, orange roofs
ljubljana: >-
  Lake Bled, Bohinj, the Soča, the Julian Alps, an island church, dragons, cream cake, emerald
  rivers, beekeeping, a car-free centre, rowing boats
sarajevo: >-
  Mostar, Franz Ferdinand, the siege, ćevapi, coppersmiths, Yugoslavia, an abandoned bobsleigh
  track, East meets West, minarets
belgrade: >-
  river barge clubs, rakija, Yugoslavia, Tito, brutalist blocks, spomeniks, Tesla, brass bands,
  kafanas
tirana: bunkers, the Albanian Riviera, Ksamil, the Accursed Mountains, Berat, painted blocks, raki
skopje: giant statues, Lake Ohrid, brutalist blocks, kitsch, Mother Teresa
sofia: >-
  Rila Monastery, Bansko, Borovets, Plovdiv, rose oil, yoghurt, socialist monuments, Orthodox icons,
  Thracian gold
istanbul: >-
  the Bosphorus, Hagia Sophia, the Blue Mosque, the Grand Bazaar, Constantinople, two continents,
  East meets West, street cats, ferries, tea glasses, hammams, whirling dervishes, Sufis, simit, big
  breakfasts, Ertugrul, Iznik tiles, calligraphy, shisha, the Orient Express, minarets, the call to
  prayer, domes, a city on two continents, fish sandwiches, sultans' harems
cappadocia: >-
  balloons at sunrise, fairy chimneys, cave rooms, underground cities, rock churches, carpet shops,
  moonscapes, potters, a sky full of balloons, houses carved in rock
antalya: >-
  the Turquoise Coast, the Lycian Way, all-inclusive resorts, water slides, Aspendos, Roman
  theatres, Kaş, Pamukkale, halal resorts
bodrum: gulets, blue cruises, the Aegean, marinas, beach clubs, bougainvillea
izmir: >-
  Ephesus, Pergamon, Pamukkale, the Aegean, Alaçatı, the Seven Churches, St Paul, marble streets,
  the Roman Empire
ankara: Atatürk, the Hittites, Anatolia
