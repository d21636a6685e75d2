name: Algarve
aka: [The Algarve, Algarve coast]
depth: full
country: PT
region: europe
timeZone: Europe/Lisbon
at: [37.1020, -8.6730]
categories: [beach]
rhythm: beach
tagline: Ochre cliffs, sea caves and sardines
expect: >-
  Portugal's south coast runs from wild surf beaches in the west, through golden cliffs and coves, to the lagoon islands beyond Faro.
  Lagos makes the best first base, with a walled centre and beaches within walking distance; the middle stretch is heavily built up.
  The Atlantic is cold even in August, when roads and sands are full.
  Winter is mild and good for walking, though many restaurants take long breaks. The cliffs crumble, so never sit beneath them.
highlights: [A small boat through the arches of Ponta da Piedade, The skylit dome of Benagil Cave, Sunset at Cape St Vincent, Charcoal-grilled fish by a harbour]
bestMonths: [4, 5, 6, 9, 10]
nights: [4, 8]
climate:
  highC: [16, 17, 19, 21, 23, 27, 29, 29, 27, 23, 19, 17]
  lowC: [8, 9, 10, 12, 14, 17, 19, 19, 18, 15, 12, 10]
  rainDays: [7, 6, 6, 6, 4, 1, 0, 0, 2, 6, 7, 8]
closingDays: Jan 1,Dec 25 off
transport:
  mode: car
  kmh: 38
  accessMinutes: 8
  advice: >-
    A hire car is the only easy way to most beaches; use the A22 motorway, as the N125 is slow.
    A local train joins Lagos, Portimão, Faro and Tavira, with several stations far from their towns.
    Vamus buses fill the gaps but thin out at weekends.
areas:
  - { name: Lagos, at: [37.1020, -8.6730], stay: true, about: "A walled port with coves on one side and a long beach on the other." }
  - { name: Portimão, aka: [Alvor, Praia da Rocha, Ferragudo], at: [37.1280, -8.5450], stay: true, about: "A former cannery town between fishing villages and high-rise resorts." }
  - { name: Carvoeiro, aka: [Lagoa, Benagil], at: [37.0970, -8.4500], stay: true, about: "Villa country along the most cave-riddled piece of coast." }
  - { name: Silves, at: [37.1890, -8.4390], about: "The Moorish capital, inland among orange groves." }
  - { name: Sagres, at: [37.0080, -8.9430], about: "A windswept surfers' outpost at the corner of Europe." }
  - { name: Albufeira, aka: [Guia], at: [37.0890, -8.2500], stay: true, about: "The biggest resort, with good beaches and a rowdy strip." }
hubs:
  - { name: Faro Airport, aka: [Gago Coutinho Airport], is: airport, code: FAO, at: [37.0200, -7.9680], by: car, minutes: 70, how: "Follow the A22 west to Lagos, or take a taxi to Faro station for the two-hour train." }
  - { name: Lagos station, is: station, at: [37.1085, -8.6715], by: walk, minutes: 15, how: "Cross the marina footbridge to the centre. Passengers from Lisbon change at Tunes." }
dishes:
  - { name: cataplana, for: meal, about: "Clams, fish or pork steamed in a hinged copper pan, usually for two." }
  - { name: grilled sardines, for: meal, about: "A summer dish, laid on bread that soaks up the oil." }
  - { name: piri-piri chicken, for: meal, about: "Small birds chopped up with chilli and garlic oil, as done in Guia." }
  - { name: percebes, for: snack, about: "Goose barnacles prised from west-coast rocks and briefly boiled." }
  - { name: a Dom Rodrigo, for: snack, diets: [vegetarian], about: "Egg threads, almond and syrup in a twist of coloured foil." }
  - { name: medronho, for: drink, about: "A fierce spirit distilled from strawberry-tree fruit in the hills." }
sights:
  - { name: Ponta da Piedade, is: viewpoint, area: Lagos, at: [37.0808, -8.6695], fame: 5, minutes: 80, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Golden stacks and arches from above", about: "Boardwalks run round a lighthouse headland that the sea has cut into pillars." }
  - { name: Benagil Cave, aka: [Algar de Benagil], is: boat, area: Carvoeiro, at: [37.0875, -8.4262], fame: 5, minutes: 90, tags: [nature, adventure], setting: outdoor, price: 3, hours: "09:00-18:00; Nov-Mar 10:00-15:00", best: morning, kids: great, book: advised,
      why: "A sea cave with a hole in its dome", about: "Boats from Benagil beach nose inside this and neighbouring grottoes when the swell allows.", tip: "Swimming in and landing on the sand inside are forbidden." }
  - { name: Praia da Marinha, aka: [Marinha Beach], is: beach, area: Carvoeiro, at: [37.0900, -8.4125], fame: 5, minutes: 150, tags: [beach, views], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "The cove with the double arch", about: "Clear water for snorkelling at the foot of a long stair; little sand is left at high tide." }
  - { name: Cape St Vincent, aka: [Cabo de São Vicente], is: viewpoint, area: Sagres, at: [37.0232, -8.9957], fame: 4, minutes: 50, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Mainland Europe's south-west corner", about: "A red-capped lighthouse on sheer cliffs, with nothing beyond but ocean.", tip: "Bring a jacket in any month." }
  - { name: Lagos old town, is: quarter, area: Lagos, at: [37.1022, -8.6725], fame: 4, minutes: 80, tags: [history, shopping], setting: outdoor, price: 0, hours: "24/7",
      why: "Tiled streets inside the old walls", about: "The port from which Prince Henry's caravels sailed, rebuilt after the 1755 earthquake." }
  - { name: Praia Dona Ana, is: beach, area: Lagos, at: [37.0915, -8.6695], fame: 4, minutes: 130, tags: [beach], setting: outdoor, price: 0, hours: "24/7", best: morning, kids: great,
      why: "A calm swim among rock stacks", about: "A sheltered cove 25 minutes' walk from town, in shadow by late afternoon." }
  - { name: Seven Hanging Valleys Trail, aka: [Percurso dos Sete Vales Suspensos], is: hike, area: Carvoeiro, at: [37.0912, -8.4545], fame: 4, minutes: 160, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "Six kilometres of clifftop and coves", about: "A marked path from Vale de Centeanes to Marinha past sinkholes and a lighthouse; take a taxi back." }
  - { name: Silves Castle, aka: [Castelo de Silves], is: castle, area: Silves, at: [37.1908, -8.4380], fame: 4, minutes: 70, tags: [history, views], setting: outdoor, price: 1, hours: "09:00-17:30", kids: great, effort: moderate,
      why: "Red sandstone walls of the Moors", about: "A full circuit of battlements above a cathedral and chimneys topped with storks' nests." }
  - { name: Sagres Fortress, aka: [Fortaleza de Sagres], is: castle, area: Sagres, at: [37.0010, -8.9480], fame: 4, minutes: 80, tags: [history, views], setting: mixed, price: 2, hours: "09:30-17:30; May-Sep 09:30-20:00; Jan 22,May 1 off",
      why: "Henry the Navigator's promontory", about: "One great wall seals off a bare headland where anglers fish from the brink." }
  - { name: Lagos grotto boats, is: boat, area: Lagos, at: [37.1075, -8.6740], fame: 4, minutes: 80, tags: [nature, views], setting: outdoor, price: 2, hours: "Mar-Nov 10:00-17:00", kids: great,
      why: "Through the arches at water level", about: "Skiffs from the marina squeeze into caves that skippers call the Kitchen and the Cathedral." }
  - { name: Praia da Falésia, is: beach, area: Albufeira, at: [37.0865, -8.1690], fame: 4, minutes: 160, tags: [beach], setting: outdoor, price: 0, hours: "24/7",
      why: "Red and white cliffs for six kilometres", about: "An unbroken walking beach below pine-topped banks of coloured clay." }
  - { name: Praia do Camilo, is: beach, area: Lagos, at: [37.0875, -8.6685], fame: 3, minutes: 90, tags: [beach], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "Two tiny coves and a tunnel", about: "About 200 wooden steps lead down to sand that is full by mid-morning in summer." }
  - { name: Meia Praia, is: beach, area: Lagos, at: [37.1075, -8.6580], fame: 3, minutes: 150, tags: [beach, sport], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Space for everyone, even in August", about: "Four kilometres of dunes and level sand, with no stairs to manage." }
  - { name: Algar Seco, is: nature, area: Carvoeiro, at: [37.0930, -8.4655], fame: 3, minutes: 50, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate,
      why: "Rock windows looking out to sea", about: "Steps wind through honeycombed limestone at the end of Carvoeiro's boardwalk." }
  - { name: Lagos Museum and Santo António, aka: [Museu de Lagos, Igreja de Santo António], is: museum, area: Lagos, at: [37.0996, -8.6712], fame: 3, minutes: 55, tags: [art, history, religion], setting: indoor, price: 1, hours: "Tu-Su 10:00-13:00,14:00-17:30",
      why: "A chapel lined with gilded carving", about: "Cherubs and soldiers crowd a Baroque interior, entered through rooms of paintings and curiosities." }
  - { name: Slave Market museum, aka: [Mercado de Escravos], is: museum, area: Lagos, at: [37.1006, -8.6710], fame: 2, minutes: 35, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 10:00-13:00,14:00-17:30", kids: dull,
      why: "The other side of the voyages", about: "Two small floors on the enslaved Africans first landed and sold in Lagos in 1444." }
  - { name: Lagos Market, aka: [Mercado Municipal de Lagos], is: market, area: Lagos, at: [37.1040, -8.6730], fame: 2, minutes: 35, tags: [food, local-life], setting: indoor, price: 0, hours: "Mo-Sa 08:00-14:00", best: morning,
      why: "Fish below, figs and honey above", about: "A hall of 1924 on the river front, with a roof terrace; Monday has little fish." }
  - { name: Portimão Museum, aka: [Museu de Portimão], is: museum, area: Portimão, at: [37.1305, -8.5345], fame: 3, minutes: 80, tags: [history], setting: indoor, price: 1, hours: "We-Su 10:00-18:00; Tu 14:30-18:00; Aug Tu off; Aug We-Su 15:00-21:00",
      why: "How sardines got into tins", about: "A riverside cannery with its gutting tables, baskets and workers' stories intact." }
  - { name: Ferragudo, is: quarter, area: Portimão, at: [37.1245, -8.5205], fame: 3, minutes: 60, tags: [local-life, views], setting: outdoor, price: 0, hours: "24/7", effort: moderate, daylight: true,
      why: "Octopus pots and bougainvillea", about: "Whitewashed lanes rise from a working quay to a church above the Arade." }
  - { name: Alvor boardwalk, aka: [Passadiços de Alvor], is: hike, area: Portimão, at: [37.1235, -8.5970], fame: 2, minutes: 75, tags: [nature, animals], setting: outdoor, price: 0, hours: "24/7",
      why: "Waders and clam diggers on the flats", about: "Level planks cross the dunes and salt marsh to the mouth of the estuary." }
  - { name: Slide & Splash, is: theme-park, area: Carvoeiro, at: [37.1380, -8.4745], fame: 3, minutes: 270, tags: [adventure], setting: outdoor, price: 3, hours: "Apr 15-Oct 15 Mo-Sa 10:00-17:00; Jun-Sep 10:00-17:00", kids: great,
      why: "The west's big water park", about: "Flumes for every age, with lawns on which you may eat your own picnic." }
  - { name: Lagos Zoo, is: zoo, area: Lagos, at: [37.1455, -8.7670], fame: 2, minutes: 140, tags: [animals], setting: outdoor, price: 2, hours: "10:00-17:00", kids: great,
      why: "Gibbons and lemurs on lake islands", about: "A small, leafy collection in the countryside near Barão de São João." }
  - { name: Ciência Viva Lagos, is: museum, area: Lagos, at: [37.1038, -8.6738], fame: 1, minutes: 60, tags: [science], setting: mixed, price: 1, hours: "Tu-Su 10:00-18:00", kids: great,
      why: "Hands-on navigation for children", about: "A little science centre that explains sails, astrolabes and lighthouses." }
  - { name: Rua 25 de Abril bars, is: nightlife, area: Lagos, at: [37.1012, -8.6720], fame: 2, minutes: 90, tags: [nightlife, music], setting: mixed, price: 1, hours: "20:00-02:00", best: evening, kids: "no",
      why: "Small bars and a young crowd", about: "The restaurant street turns to live bands and cocktails later on." }
  - { name: Lagos marina, aka: [Marina de Lagos], is: quarter, area: Lagos, at: [37.1095, -8.6735], fame: 2, minutes: 45, tags: [views, nightlife], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "An after-dinner walk past the yachts", about: "A palm promenade and a lifting footbridge lead to a row of terraces." }
eateries:
  - { name: Casinha do Petisco, area: Lagos, at: [37.1010, -8.6738], cuisine: [portuguese, seafood], price: 2, serves: [dinner], hours: "Mo-Sa 18:00-22:30", why: "Huge cataplanas in a tiny room", tip: "The queue forms before it opens." }
  - { name: A Forja, area: Lagos, at: [37.1035, -8.6750], cuisine: [portuguese], price: 2, serves: [lunch, dinner], hours: "Su-Fr 12:00-15:00,18:30-22:00", why: "Plain daily dishes behind a blue door" }
  - { name: O Camilo, area: Lagos, at: [37.0878, -8.6695], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "12:00-16:00,18:00-22:00; Jan off", book: advised, why: "Whole fish on top of the cliff" }
  - { name: Don Sebastião, area: Lagos, at: [37.1016, -8.6721], cuisine: [portuguese], price: 3, serves: [lunch, dinner], hours: "12:00-22:00", why: "Old-school service and a deep cellar" }
  - { name: Adega da Marina, area: Lagos, at: [37.1055, -8.6742], cuisine: [portuguese, grill], price: 1, serves: [lunch, dinner], hours: "12:00-22:30", kids: great, why: "Cheap grills at long tables" }
  - { name: The Green Room, area: Lagos, at: [37.1003, -8.6735], cuisine: [mexican], price: 2, serves: [dinner], diets: [vegetarian, vegan], hours: "Mar-Oct 17:00-22:30", why: "Surfers' tacos, many without meat" }
  - { name: Taberna da Maré, area: Portimão, at: [37.1400, -8.5330], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "Tu-Su 12:00-15:00,19:00-22:00", why: "Sardines near the old bridge since 1946" }
  - { name: Sueste, area: Portimão, at: [37.1250, -8.5228], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "Tu-Su 12:30-15:00,18:30-22:00; Dec-Jan off", book: advised, why: "A charcoal grill on Ferragudo's quay" }
  - { name: Boneca Bar, area: Carvoeiro, at: [37.0927, -8.4658], cuisine: [portuguese], price: 2, serves: [lunch, dinner, drinks], hours: "Apr-Oct 11:00-21:30", why: "Tables wedged among the rocks" }
  - { name: O Algar, area: Carvoeiro, at: [37.0890, -8.4250], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "Mar-Oct Tu-Su 12:00-21:30", why: "Fish lunch just above Benagil" }
  - { name: Bon Bon, area: Carvoeiro, at: [37.1140, -8.4850], cuisine: [portuguese], price: 4, serves: [dinner], diets: [vegetarian], hours: "Th-Mo 18:30-22:30; Dec-Feb off", book: required, kids: dull, why: "Tasting menus in the Sesmarias hills" }
  - { name: Marisqueira Rui, area: Silves, at: [37.1878, -8.4395], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "We-Mo 12:00-22:30", why: "Crab, mallets and a lot of noise" }
  - { name: Café Inglês, area: Silves, at: [37.1902, -8.4382], cuisine: [international, pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Tu-Su 11:00-22:00", why: "A shaded terrace on the castle steps" }
  - { name: A Sagres, area: Sagres, at: [37.0078, -8.9462], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "Th-Tu 12:00-15:00,18:30-22:00", why: "Barnacles by the fortress roundabout" }
  - { name: A Tasca, area: Sagres, at: [37.0095, -8.9275], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "Th-Tu 12:30-15:30,18:30-22:00; Jan off", why: "The old fish auction over Baleeira" }
  - { name: Ramires, area: Albufeira, at: [37.1280, -8.3005], cuisine: [portuguese, grill], price: 1, serves: [lunch, dinner], hours: "12:00-22:00", kids: great, why: "Guia's piri-piri chicken since 1964" }
  - { name: A Ruína, area: Albufeira, at: [37.0868, -8.2490], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "Apr-Oct 12:30-15:00,18:30-22:30", why: "Choose your fish above the beach" }
  - { name: La Cigale, area: Albufeira, at: [37.0898, -8.1900], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "Mar-Nov 12:00-22:00", why: "Clams on the sand at Olhos de Água" }
dayTrips:
  - name: Faro and the Ria Formosa
    at: [37.0140, -7.9350]
    by: car
    minutes: 70
    around: car
    how: "Take the A22 east and park free in Largo de São Francisco, beside the walls."
    about: "The regional capital, on a lagoon of salt marsh and sand islands."
    sights:
      - { name: Ria Formosa boat trip, is: boat, at: [37.0122, -7.9368], fame: 4, minutes: 150, tags: [nature, animals, beach], setting: outdoor, price: 3, hours: "10:00-17:00", kids: great, book: advised,
          why: "Spoonbills and a desert island", about: "Boats from the Porta Nova pier thread the channels to Ilha Deserta." }
      - { name: Faro old town, aka: [Cidade Velha], is: quarter, at: [37.0135, -7.9348], fame: 3, minutes: 60, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
          why: "Orange trees round a squat cathedral", about: "A quiet walled enclosure entered by an arch on which storks nest." }
      - { name: Chapel of Bones, aka: [Igreja do Carmo], is: church, at: [37.0201, -7.9347], fame: 3, minutes: 30, tags: [religion, history], setting: indoor, price: 1, hours: "Mo-Fr 10:00-13:00,15:00-17:00; Sa 10:00-13:00",
          why: "Walls made of Carmelite skulls", about: "The remains of over a thousand friars, arranged in 1816 behind a gilded church." }
  - name: Costa Vicentina
    at: [37.2700, -8.8500]
    by: car
    minutes: 40
    around: car
    how: "Follow the N120 to Aljezur and come back through Carrapateira."
    about: "The protected west coast, with dark cliffs, big surf and hardly a hotel."
    sights:
      - { name: Praia da Bordeira, is: beach, at: [37.1965, -8.9030], fame: 3, minutes: 100, tags: [beach, nature], setting: outdoor, price: 0, hours: "24/7",
          why: "Dunes on a Saharan scale", about: "You wade a shallow river to reach it, or look down from boardwalks on the headland." }
      - { name: Praia da Arrifana, is: beach, at: [37.2930, -8.8655], fame: 3, minutes: 120, tags: [beach, sport], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
          why: "A surf bay under black cliffs", about: "A steep lane drops past fishermen's cottages to the coast's most sheltered waves." }
      - { name: Aljezur Castle, is: ruins, at: [37.3163, -8.8052], fame: 2, minutes: 35, tags: [history, views], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
          why: "A Moorish lookout over the valley", about: "Tenth-century walls above a white village and its sweet-potato fields." }
    eateries:
      - { name: Pont'a Pé, at: [37.3165, -8.8030], cuisine: [portuguese], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 12:00-15:00,18:30-22:00", why: "Octopus and sweet potato by the bridge" }
  - name: Monchique
    at: [37.3100, -8.5650]
    by: car
    minutes: 45
    around: car
    how: "Leave the A22 at Portimão and climb the N266."
    about: "Cork and eucalyptus hills, cooler than the coast but closed to walkers when fire risk is high."
    sights:
      - { name: Fóia, is: viewpoint, at: [37.3155, -8.5930], fame: 3, minutes: 40, tags: [views], setting: outdoor, price: 0, hours: "24/7", daylight: true,
          why: "Two coasts from 902 metres", about: "The region's highest point, shared with radio masts and reached by road." }
      - { name: Caldas de Monchique, is: quarter, at: [37.2858, -8.5540], fame: 2, minutes: 60, tags: [nature, history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
          why: "A spa hamlet in a wooded ravine", about: "Nineteenth-century villas surround a square, and a path follows the stream to picnic tables." }
      - { name: Monchique town, is: quarter, at: [37.3180, -8.5555], fame: 2, minutes: 60, tags: [local-life, shopping], setting: outdoor, price: 0, hours: "24/7", effort: moderate, daylight: true,
          why: "Ham, honey and folding chairs", about: "Steep streets round a church whose doorway is carved like knotted rope." }
    eateries:
      - { name: A Charrette, at: [37.3188, -8.5562], cuisine: [portuguese], price: 2, serves: [lunch, dinner], hours: "Th-Tu 12:00-15:00,19:00-21:30", why: "Black pork and mountain stews" }
