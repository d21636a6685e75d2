name: Nice
aka: [Nizza, Nissa, Niza]
depth: full
country: FR
region: europe
timeZone: Europe/Paris
at: [43.6975, 7.2705]
categories: [city, beach]
tagline: An Italian old town on a blue bay
expect: >-
  Nice joined France only in 1860, and its ochre old town and chickpea street food still feel Ligurian.
  It makes the handiest base on the Riviera, with a coastal train to Monaco, Menton and Antibes.
  The beaches are large pebbles, so bring swimming shoes. July and August are crowded and dear,
  museums close on either Monday or Tuesday, and the modern art museum is shut for rebuilding.
highlights:
  - The Baie des Anges from Castle Hill
  - Hot socca at the morning market
  - Chagall and Matisse on the Cimiez hill
  - A swim in the bay of Villefranche
  - The cactus garden on top of Èze
bestMonths: [4, 5, 6, 9, 10]
nights: [3, 6]
climate:
  highC: [13, 14, 15, 17, 21, 25, 28, 28, 25, 21, 17, 14]
  lowC: [6, 6, 8, 11, 14, 18, 21, 21, 17, 14, 10, 7]
  rainDays: [6, 5, 5, 7, 5, 4, 2, 2, 5, 7, 8, 6]
closingDays: Jan 1,May 1,Dec 25 off
transport:
  mode: tram
  kmh: 17
  accessMinutes: 10
  advice: >-
    The centre is flat and walkable. Tram 2 links the airport to the port, bus 5 climbs to Cimiez and bus 15 serves
    Villefranche and Cap Ferrat; load rides on a Lignes d'Azur card and validate each time.
    Regional trains are much quicker than the road along the coast.
  links:
    - [Cimiez, Old Nice, bus, 30]
    - [Cimiez, City centre, bus, 25]
    - [Villefranche, City centre, train, 30]
    - [Villefranche, Old Nice, bus, 35]
    - [Villefranche, The Port, bus, 25]
    - [Villefranche, Cap Ferrat, bus, 25]
    - [Cap Ferrat, Old Nice, bus, 50]
    - [Cap Ferrat, City centre, bus, 55]
    - [Cap Ferrat, The Port, bus, 40]
    - [Èze, Old Nice, bus, 50]
    - [Èze, City centre, bus, 55]
    - [Èze, The Port, bus, 45]
    - [Èze, Villefranche, taxi, 20]
    - [Èze, Cap Ferrat, taxi, 25]
    - [Mont Boron, The Port, bus, 25]
    - [Mont Boron, Old Nice, bus, 30]
    - [Mont Boron, City centre, bus, 35]
    - [Mont Boron, Villefranche, taxi, 15]
areas:
  - { name: Old Nice, aka: [Vieux Nice, Old Town], at: [43.6970, 7.2770], stay: true,
      about: "Tall, shuttered houses and alleys that stay noisy past midnight." }
  - { name: City centre, aka: [Carré d'Or, Libération], at: [43.6990, 7.2630], stay: true,
      about: "Belle époque and art deco blocks between the station and the sea." }
  - { name: The Port, aka: [Port Lympia], at: [43.6980, 7.2850], stay: true,
      about: "Painted fishing boats, antique dealers and the better new restaurants." }
  - { name: Cimiez, at: [43.7160, 7.2735],
      about: "The hill of the Roman town and of Queen Victoria's winter hotel." }
  - { name: West Nice, aka: [Arénas, Fabron], at: [43.6760, 7.2230],
      about: "Villas and gardens along the bay towards the airport." }
  - { name: Mont Boron, at: [43.6980, 7.3000],
      about: "A pine-covered ridge between Nice and the next bay." }
  - { name: Villefranche, aka: [Villefranche-sur-Mer], at: [43.7040, 7.3120], stay: true,
      about: "A small harbour town on a deep, sheltered anchorage." }
  - { name: Cap Ferrat, aka: [Saint-Jean-Cap-Ferrat, Beaulieu-sur-Mer], at: [43.6940, 7.3310],
      about: "A peninsula of guarded mansions with a public path round its shore." }
  - { name: Èze, at: [43.7280, 7.3615],
      about: "A stone village on a spike 400 metres above the sea." }
hubs:
  - { name: Nice Côte d'Azur Airport, is: airport, code: NCE, at: [43.6600, 7.2055], by: tram, minutes: 35,
      how: "Tram 2 runs from both terminals to Jean Médecin and the port." }
  - { name: Nice-Ville station, aka: [Gare de Nice-Ville], is: station, at: [43.7046, 7.2619], by: walk, minutes: 18,
      how: "Walk down Avenue Jean Médecin, or catch tram 1 at Gare Thiers." }
dishes:
  - { name: socca, for: snack, diets: [vegetarian, vegan, gluten-free], about: "A thin chickpea pancake scorched in a wood oven and heavily peppered." }
  - { name: salade niçoise, for: meal, about: "Tomato, raw vegetables, egg and anchovy or tuna, here without potatoes." }
  - { name: pan bagnat, for: meal, about: "The same salad packed in a round roll soaked with olive oil." }
  - { name: pissaladière, for: snack, about: "Bread dough under slow-cooked onions, anchovy and small olives." }
  - { name: petits farcis, for: meal, about: "Courgettes, onions and tomatoes baked with a meat stuffing." }
  - { name: tourte de blettes, for: snack, diets: [vegetarian], about: "A sugared pie of chard, raisins and pine nuts." }
sights:
  - { name: Promenade des Anglais, is: quarter, area: City centre, at: [43.6948, 7.2630], fame: 5, minutes: 60, tags: [views, beach, architecture], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Blue chairs along seven kilometres of bay", about: "English winter visitors paid for the first path in the 1820s, and the pink dome of the Negresco marks its best stretch." }
  - { name: Old Nice lanes, aka: [Vieux Nice, Place Rossetti], is: quarter, area: Old Nice, at: [43.6973, 7.2765], fame: 5, minutes: 75, tags: [history, local-life, food], setting: outdoor, price: 0, hours: "24/7",
      why: "Shady alleys signed in two languages", about: "Butchers, pasta shops and baroque chapels fill a triangle below the castle rock." }
  - { name: Castle Hill, aka: [Colline du Château], is: viewpoint, area: Old Nice, at: [43.6950, 7.2800], fame: 5, minutes: 75, tags: [views, nature], setting: outdoor, price: 0, hours: "08:30-18:00; Apr-Sep 08:30-20:00", best: sunset, kids: great, effort: moderate, everyDay: true,
      why: "The whole curve of the Baie des Anges", about: "Louis XIV razed the fortress, leaving a park with a waterfall and a playground.", tip: "A free lift at the end of Rue des Ponchettes saves the stairs when it is running." }
  - { name: Cours Saleya market, aka: [Marché aux Fleurs, Cours Saleya], is: market, area: Old Nice, at: [43.6955, 7.2750], fame: 4, minutes: 50, tags: [food, shopping], setting: outdoor, price: 0, hours: "07:00-13:00", best: morning,
      why: "Flowers and fruit under striped awnings", about: "Growers and socca sellers set up one row back from the sea, giving way to antiques on Mondays." }
  - { name: Marc Chagall Museum, aka: [Musée National Marc Chagall], is: gallery, area: Cimiez, at: [43.7092, 7.2695], fame: 4, minutes: 75, tags: [art, religion], setting: indoor, price: 2, hours: "We-Mo 10:00-13:00,14:30-17:00",
      why: "Seventeen glowing Bible canvases", about: "Chagall chose where each picture hangs and made the blue windows of the concert hall." }
  - { name: Matisse Museum, aka: [Musée Matisse], is: gallery, area: Cimiez, at: [43.7194, 7.2762], fame: 4, minutes: 75, tags: [art], setting: indoor, price: 2, hours: "We-Mo 10:00-17:00",
      why: "Cut-outs, bronzes and his own props", about: "A red villa in an olive grove follows the painter through nearly four decades in Nice." }
  - { name: Èze village and garden, aka: [Èze, Jardin Exotique d'Èze], is: garden, area: Èze, at: [43.7279, 7.3613], fame: 4, minutes: 120, tags: [views, history, nature], setting: outdoor, price: 1, hours: "09:00-16:30; Apr-Sep 09:00-18:30", best: morning, effort: moderate,
      why: "Cacti on a ruin high over the sea", about: "Stepped lanes spiral up to a garden planted in the remains of the castle.", tip: "Take bus 82 to the village, because Èze station is an hour's climb below it." }
  - { name: Villa Ephrussi de Rothschild, is: palace, area: Cap Ferrat, at: [43.6966, 7.3285], fame: 4, minutes: 120, tags: [art, nature, views], setting: mixed, price: 2, hours: "Feb-Oct 10:00-18:00; Nov-Jan 14:00-18:00",
      why: "Nine gardens with sea on both sides", about: "A banking heiress filled her pink villa with porcelain, and its fountains now play to music." }
  - { name: Villefranche old town, aka: [Villefranche-sur-Mer, Rue Obscure], is: quarter, area: Villefranche, at: [43.7042, 7.3123], fame: 4, minutes: 70, tags: [history, views], setting: outdoor, price: 0, hours: "24/7", effort: moderate, daylight: true,
      why: "Stairways down to a painted quay", about: "A vaulted medieval street runs behind the waterfront, near the ramparts of a Savoyard citadel." }
  - { name: Place Masséna, is: square, area: City centre, at: [43.6974, 7.2702], fame: 4, minutes: 20, tags: [architecture, art], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Seven figures glowing on poles", about: "Jaume Plensa's sitters change colour after dark above red arcades and chequered paving." }
  - { name: Ponchettes beach, aka: [Plage des Ponchettes], is: beach, area: Old Nice, at: [43.6945, 7.2760], fame: 4, minutes: 110, tags: [beach], setting: outdoor, price: 0, hours: "24/7", best: afternoon,
      why: "Milky blue water by the old town", about: "A public bank of grey pebbles that shelves quickly, warm enough for swimming from June to October." }
  - { name: Promenade du Paillon, aka: [Coulée Verte], is: park, area: Old Nice, at: [43.6985, 7.2735], fame: 3, minutes: 40, tags: [nature, local-life], setting: outdoor, price: 0, hours: "07:00-21:00", kids: great, everyDay: true,
      why: "Water jets and a wooden whale", about: "A strip of gardens and climbing frames covers the river that once divided the town." }
  - { name: Russian Orthodox Cathedral, aka: [Cathédrale Saint-Nicolas], is: church, area: City centre, at: [43.7038, 7.2538], fame: 3, minutes: 30, tags: [religion, architecture], setting: indoor, price: 0, hours: "Mo-Sa 10:00-12:00,14:00-17:00; Su 14:00-17:00",
      why: "Onion domes among palm trees", about: "Nicholas II paid for it in 1912, near the spot where an heir to the throne had died." }
  - { name: Palais Lascaris, is: palace, area: Old Nice, at: [43.6978, 7.2773], fame: 3, minutes: 45, tags: [history, music], setting: indoor, price: 1, hours: "We-Mo 10:00-18:00",
      why: "Harps and viols under painted ceilings", about: "A Genoese-style mansion squeezed into Rue Droite displays a large collection of old instruments." }
  - { name: Nice Cathedral, aka: [Cathédrale Sainte-Réparate], is: church, area: Old Nice, at: [43.6972, 7.2759], fame: 3, minutes: 20, tags: [religion, architecture], setting: indoor, price: 0, hours: "Tu-Sa 09:00-12:00,14:00-18:00; Su 15:00-18:00",
      why: "Ten baroque chapels and a tiled dome", about: "It is dedicated to a girl martyr whose body is said to have drifted into the bay." }
  - { name: Port Lympia, aka: [Port of Nice], is: quarter, area: The Port, at: [43.6970, 7.2848], fame: 3, minutes: 45, tags: [local-life, views], setting: outdoor, price: 0, hours: "24/7",
      why: "Wooden pointus beside the yachts", about: "Red arcaded houses frame the basin, reached on foot round the windy Rauba-Capeu headland." }
  - { name: Cimiez Monastery garden, aka: [Monastère de Cimiez], is: garden, area: Cimiez, at: [43.7200, 7.2790], fame: 3, minutes: 40, tags: [nature, views], setting: outdoor, price: 0, hours: "08:30-18:00",
      why: "The friars' roses and orange trees", about: "Pergolas overlook the Paillon valley, and Matisse and Dufy are buried next door." }
  - { name: Cimiez Roman baths, aka: [Musée d'Archéologie de Nice-Cimiez, Cemenelum], is: ruins, area: Cimiez, at: [43.7190, 7.2752], fame: 2, minutes: 50, tags: [history], setting: mixed, price: 1, hours: "We-Mo 10:00-17:00",
      why: "The town that came before Nice", about: "Three bath complexes and paved streets survive from a small provincial capital." }
  - { name: Villa Masséna, aka: [Musée Masséna], is: museum, area: City centre, at: [43.6955, 7.2590], fame: 3, minutes: 60, tags: [history, art], setting: indoor, price: 2, hours: "We-Mo 11:00-17:00", kids: dull,
      why: "The Riviera's winter-season heyday", about: "Empire salons lead up to posters, gowns and a model of the lost pier casino." }
  - { name: Libération market, aka: [Marché de la Libération], is: market, area: City centre, at: [43.7100, 7.2625], fame: 3, minutes: 45, tags: [food, local-life], setting: outdoor, price: 0, hours: "Tu-Su 07:00-12:30", best: morning,
      why: "Where residents buy their vegetables", about: "Hill farmers and fishmongers line the tram tracks by the old Gare du Sud." }
  - { name: Fine Arts Museum, aka: [Musée des Beaux-Arts de Nice], is: gallery, area: City centre, at: [43.6945, 7.2489], fame: 2, minutes: 60, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 11:00-17:00", kids: dull,
      why: "Dufy and Chéret in a princess's villa", about: "A quiet collection running from local altarpieces to the Fauves." }
  - { name: Photography Museum, aka: [Musée de la Photographie Charles Nègre], is: gallery, area: Old Nice, at: [43.6959, 7.2745], fame: 2, minutes: 45, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 11:00-12:30,13:30-18:00",
      why: "One photographer at a time", about: "A former electricity substation behind the market mounts a few solo shows a year." }
  - { name: Marinières beach, aka: [Plage des Marinières], is: beach, area: Villefranche, at: [43.7065, 7.3175], fame: 3, minutes: 130, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Fine grit and calm, shallow water", about: "A long, narrow beach directly under the railway station, kinder to feet than those in Nice." }
  - { name: Cocteau Chapel, aka: [Chapelle Saint-Pierre], is: church, area: Villefranche, at: [43.7031, 7.3124], fame: 2, minutes: 20, tags: [art], setting: indoor, price: 1, hours: "We-Su 10:00-12:00,15:00-17:00; Nov 15-Dec 25 off",
      why: "A net store drawn over by Cocteau", about: "In 1957 he covered the fishermen's chapel with angels, eyes and the life of St Peter." }
  - { name: Cap Ferrat coast path, aka: [Sentier du Littoral], is: hike, area: Cap Ferrat, at: [43.6860, 7.3350], fame: 3, minutes: 130, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "White rocks below the millionaires", about: "About six kilometres of path go round by the lighthouse to Passable beach.", tip: "There is no shade or water, and sections close in rough seas." }
  - { name: Villa Kérylos, is: museum, area: Cap Ferrat, at: [43.7032, 7.3340], fame: 3, minutes: 60, tags: [architecture, history], setting: indoor, price: 2, hours: "10:00-17:00",
      why: "An ancient Greek house built in 1908", about: "A scholar at Beaulieu copied everything from the mosaics to the couches, and hid the piano." }
  - { name: Mont Boron park, aka: [Fort du Mont Alban], is: nature, area: Mont Boron, at: [43.7010, 7.3003], fame: 3, minutes: 80, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "A bay on either hand", about: "Trails through Aleppo pines reach a 16th-century fort that is seen from outside." }
  - { name: Coco Beach path, aka: [Cap de Nice], is: hike, area: The Port, at: [43.6905, 7.2925], fame: 2, minutes: 60, tags: [nature, beach], setting: outdoor, price: 0, hours: "09:00-17:00", effort: moderate,
      why: "Swimming rocks beyond the harbour", about: "Steps and ledges follow the foot of the cliffs east of the old diving boards." }
  - { name: Place Garibaldi, is: square, area: The Port, at: [43.7010, 7.2802], fame: 3, minutes: 20, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Yellow arcades with painted-on trim", about: "The square at the start of the road to Turin honours the Nice-born maker of Italy." }
  - { name: Rue Bonaparte, aka: [Place du Pin, Le Petit Marais], is: nightlife, area: The Port, at: [43.7003, 7.2832], fame: 2, minutes: 80, tags: [nightlife], setting: mixed, price: 0, hours: "18:00-00:30", best: evening, kids: no,
      why: "Rosé on a blue-painted street", about: "Bar terraces run together in the city's gay quarter behind the port." }
  - { name: Parc Phoenix, is: zoo, area: West Nice, at: [43.6690, 7.2185], fame: 2, minutes: 110, tags: [nature, animals], setting: mixed, price: 1, hours: "09:30-18:00", kids: great,
      why: "Flamingos in a giant glasshouse", about: "A botanical park with a lake, aviaries and playgrounds, on the airport tram line." }
  - { name: Asian Arts Museum, aka: [Musée des Arts Asiatiques], is: gallery, area: West Nice, at: [43.6680, 7.2162], fame: 2, minutes: 50, tags: [art, architecture], setting: indoor, price: 0, hours: "We-Mo 10:00-17:00",
      why: "Kenzo Tange's marble on a lake", about: "A few well-chosen objects from India, China and Japan occupy four white cubes." }
  - { name: Museum of Naive Art, aka: [Musée International d'Art Naïf Anatole Jakovsky], is: gallery, area: West Nice, at: [43.6860, 7.2325], fame: 1, minutes: 50, tags: [art], setting: indoor, price: 1, hours: "We-Mo 11:00-17:00",
      why: "Self-taught painters in a pink mansion", about: "A critic's collection hangs in the former home of the perfumer François Coty." }
  - { name: Terra Amata Museum, aka: [Musée de Préhistoire de Terra Amata], is: museum, area: The Port, at: [43.6977, 7.2893], fame: 1, minutes: 45, tags: [history, science], setting: indoor, price: 1, hours: "We-Mo 11:00-17:00",
      why: "Hearths lit 400,000 years ago", about: "An elephant hunters' camp is preserved where it was found, under a block of flats." }
  - { name: Fragonard perfumery, is: activity, area: Èze, at: [43.7295, 7.3635], fame: 2, minutes: 40, tags: [shopping, science], setting: indoor, price: 0, hours: "09:00-12:00,14:00-17:30",
      why: "How scent and soap are made", about: "A short free tour of the works below Èze ends, naturally, in the shop." }
  - { name: Confiserie Florian, is: shop, area: The Port, at: [43.6958, 7.2832], fame: 2, minutes: 30, tags: [food, shopping], setting: indoor, price: 0, hours: "09:00-12:00,14:00-18:00", kids: great,
      why: "Candied clementines and rose jam", about: "A quayside sweet maker shows its copper pans and hands out samples." }
  - { name: Château Cemetery, aka: [Cimetière du Château], is: landmark, area: Old Nice, at: [43.6980, 7.2793], fame: 2, minutes: 30, tags: [history, views], setting: outdoor, price: 0, hours: "08:30-16:45", effort: moderate,
      why: "Marble angels above the rooftops", about: "Among the terraced tombs is that of the man who named the Mercedes after his daughter." }
  - { name: Notre-Dame de Nice, aka: [Avenue Jean Médecin], is: church, area: City centre, at: [43.7034, 7.2660], fame: 1, minutes: 20, tags: [religion, architecture], setting: indoor, price: 0, hours: "Mo-Sa 09:30-12:00,14:30-18:00",
      why: "French Gothic to mark the annexation", about: "The white basilica on the main shopping avenue went up in the 1860s." }
eateries:
  - { name: Chez Pipo, area: The Port, at: [43.6999, 7.2853], cuisine: [nicoise], price: 1, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "We-Su 11:30-14:30,17:30-22:00", kids: great,
      why: "Socca from the same oven since 1923" }
  - { name: La Merenda, area: Old Nice, at: [43.6965, 7.2735], cuisine: [nicoise], price: 3, serves: [lunch, dinner], hours: "Tu-Fr 12:00-13:45,19:00-21:00", book: advised, kids: dull,
      why: "A starred chef's stools and stockfish", tip: "It has no telephone, so call in to book, and bring cash." }
  - { name: Acchiardo, aka: [Chez Acchiardo], area: Old Nice, at: [43.6966, 7.2772], cuisine: [nicoise], price: 2, serves: [lunch, dinner], hours: "Mo-Fr 12:00-14:00,19:00-22:00; Aug off", book: advised,
      why: "Daube and gnocchi from one family" }
  - { name: Lou Pilha Leva, area: Old Nice, at: [43.6984, 7.2770], cuisine: [nicoise, street-food], price: 1, serves: [lunch, dinner, snack], diets: [vegetarian], hours: "11:00-20:30",
      why: "Fritters and farcis at shared benches" }
  - { name: Le Safari, area: Old Nice, at: [43.6957, 7.2765], cuisine: [nicoise, pizza], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:30",
      why: "The dependable terrace on the market" }
  - { name: Fenocchio, area: Old Nice, at: [43.6973, 7.2763], cuisine: [ice-cream], price: 1, serves: [snack], diets: [vegetarian], hours: "Mar-Oct 10:00-23:30", kids: great,
      why: "Ninety flavours, lavender included" }
  - { name: Le Bistrot d'Antoine, area: Old Nice, at: [43.6965, 7.2762], cuisine: [french], price: 2, serves: [lunch, dinner], hours: "Tu-Sa 12:00-14:00,19:00-22:00", book: advised,
      why: "A blackboard bistro that is always full" }
  - { name: L'Escalinada, area: Old Nice, at: [43.6995, 7.2790], cuisine: [nicoise], price: 2, serves: [lunch, dinner], hours: "12:00-14:30,19:00-22:30; Nov 15-Dec 15 off",
      why: "Courgette flowers at the foot of steps" }
  - { name: Café de Turin, area: The Port, at: [43.7005, 7.2795], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "11:00-22:00",
      why: "Oysters and sea urchins since 1908" }
  - { name: Le Plongeoir, area: The Port, at: [43.6918, 7.2905], cuisine: [mediterranean], price: 4, serves: [lunch, dinner], hours: "Apr-Oct 12:00-14:30,19:00-22:00", book: required,
      why: "Tables on a rock in the sea" }
  - { name: Jan, area: The Port, at: [43.6997, 7.2845], cuisine: [fine-dining], price: 4, serves: [dinner], hours: "Tu-Sa 19:00-22:00", book: required, kids: no,
      why: "South African memories, French method" }
  - { name: Chez Davia, area: City centre, at: [43.6988, 7.2645], cuisine: [nicoise], price: 3, serves: [lunch, dinner], hours: "We-Fr 19:00-22:00; Sa,Su 12:15-14:00,19:00-22:00", book: advised,
      why: "A grandson's care in a 1953 dining room" }
  - { name: Le Bistrot du Port, area: The Port, at: [43.6955, 7.2832], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "Th-Mo 12:15-14:00,19:30-22:00",
      why: "The day's fish on Quai Lunel" }
  - { name: Boccaccio, area: City centre, at: [43.6975, 7.2680], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "12:00-14:30,19:00-22:30",
      why: "Paella and bouillabaisse every day" }
  - { name: La Pizza Cresci, area: City centre, at: [43.6970, 7.2652], cuisine: [pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-23:00", kids: great,
      why: "Half-moon pizzas since 1956" }
  - { name: Kiosque Tintin, area: City centre, at: [43.7102, 7.2620], cuisine: [sandwiches], price: 1, serves: [lunch], hours: "Tu-Su 08:00-14:00",
      why: "A dripping pan bagnat at the market" }
  - { name: La Mère Germaine, area: Villefranche, at: [43.7043, 7.3128], cuisine: [seafood], price: 4, serves: [lunch, dinner], hours: "12:00-14:30,19:00-22:00; Nov 15-Dec 24 off", book: advised,
      why: "Fish stew on the quay since 1938" }
  - { name: Le Cosmo, area: Villefranche, at: [43.7033, 7.3120], cuisine: [french], price: 2, serves: [lunch, dinner, drinks], hours: "09:00-22:00",
      why: "Salads facing Cocteau's chapel" }
  - { name: Le Nid d'Aigle, area: Èze, at: [43.7281, 7.3616], cuisine: [provencal], price: 2, serves: [lunch], hours: "Feb 15-Oct 12:00-15:30",
      why: "Lunch under a mulberry by the garden gate" }
dayTrips:
  - name: Monaco
    aka: [Monte Carlo]
    at: [43.7370, 7.4210]
    by: train
    minutes: 45
    how: "Regional trains leave Nice-Ville several times an hour and take about 25 minutes."
    about: "Two square kilometres of towers and yachts round a prince's rock."
    sights:
      - { name: Monaco-Ville, aka: [Le Rocher], is: quarter, at: [43.7311, 7.4213], fame: 4, minutes: 80, tags: [history, views], setting: outdoor, price: 0, hours: "24/7", effort: moderate, best: morning,
          why: "The old town on the Rock", about: "Spotless lanes lead from the cathedral to the palace, where the guard changes at 11:55." }
      - { name: Oceanographic Museum, is: aquarium, at: [43.7307, 7.4255], fame: 4, minutes: 110, tags: [animals, science], setting: indoor, price: 2, hours: "10:00-18:00", kids: great,
          why: "Sharks in a palace on a cliff", about: "Prince Albert I's temple to the sea has coral tanks below and whale skeletons above." }
      - { name: Casino Square, aka: [Place du Casino], is: square, at: [43.7394, 7.4275], fame: 4, minutes: 45, tags: [architecture], setting: outdoor, price: 0, hours: "24/7",
          why: "Supercars outside the casino", about: "Gardens slope down to Charles Garnier's towers and the Hôtel de Paris." }
  - name: Antibes
    at: [43.5810, 7.1260]
    by: train
    minutes: 50
    how: "Trains towards Cannes take about 25 minutes, and the old town is ten more on foot past the marina."
    about: "A walled port where Picasso spent a productive autumn."
    sights:
      - { name: Picasso Museum, aka: [Musée Picasso], is: gallery, at: [43.5808, 7.1283], fame: 4, minutes: 70, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:00-13:00,14:00-18:00",
          why: "Fauns painted here in 1946", about: "He used the Grimaldi castle as a studio and left the results behind." }
      - { name: Marché Provençal, is: market, at: [43.5810, 7.1273], fame: 3, minutes: 40, tags: [food], setting: mixed, price: 0, hours: "Tu-Su 07:30-13:00", best: morning,
          why: "Tapenade and goat's cheese", about: "An iron roof shelters the stalls on Cours Masséna." }
      - { name: Antibes ramparts, is: quarter, at: [43.5795, 7.1280], fame: 3, minutes: 70, tags: [views, beach], setting: outdoor, price: 0, hours: "24/7",
          why: "Sea walls with the Alps behind", about: "The walk links the flowery Safranier lanes to the sandy cove of La Gravette." }
  - name: Saint-Paul-de-Vence
    at: [43.6975, 7.1220]
    by: bus
    minutes: 70
    how: "Take the train to Cagnes-sur-Mer and the connecting bus up to the village."
    about: "A fortified hill village long favoured by painters."
    sights:
      - { name: Fondation Maeght, is: gallery, at: [43.7006, 7.1150], fame: 4, minutes: 100, tags: [art, architecture], setting: mixed, price: 2, hours: "10:00-18:00", effort: moderate,
          why: "Miró and Giacometti among pines", about: "An art dealer's friends made works for the courts and terraces of Sert's 1964 building." }
      - { name: Saint-Paul ramparts, aka: [Saint-Paul-de-Vence], is: quarter, at: [43.6968, 7.1220], fame: 4, minutes: 90, tags: [history, views], setting: outdoor, price: 0, hours: "24/7", effort: moderate, daylight: true,
          why: "One stone street to Chagall's grave", about: "Rue Grande runs between galleries from the boules ground to the cemetery." }
