name: Porto
aka: [Oporto]
depth: full
country: PT
region: europe
timeZone: Europe/Lisbon
at: [41.1465, -8.6115]
categories: [city]
tagline: Granite, blue tiles and port lodges
expect: >-
  Porto is stacked on the side of the Douro gorge, facing the lodges where port has been aged for three centuries.
  Distances are short, but almost every one involves a steep hill, and portions are sized to match.
  The riverfront is packed from spring to autumn and metro works disrupt some streets.
  It rains a good deal from October to April, and the Atlantic is cold even in August.
highlights:
  - The top deck of the Dom Luís bridge
  - Tawny port among the barrels in Gaia
  - The tiled hall of São Bento station
  - Fish grilled in the street at Matosinhos
  - The train up the Douro to Pinhão
bestMonths: [5, 6, 7, 9, 10]
nights: [2, 4]
climate:
  highC: [14, 15, 17, 18, 20, 23, 25, 25, 24, 21, 17, 15]
  lowC: [6, 6, 8, 9, 12, 14, 16, 16, 15, 12, 9, 7]
  rainDays: [13, 11, 10, 11, 9, 5, 2, 3, 6, 11, 13, 13]
closingDays: Jan 1,Dec 25 off
transport:
  mode: bus
  kmh: 15
  accessMinutes: 11
  advice: >-
    Walk downhill and ride back up. An Andante card for each person covers metro and buses and must be validated at every
    boarding; bank cards also work on the metro. Bus 500 follows the river and coast to Foz and Matosinhos.
    The old trams have their own, higher fare, and app taxis are cheap.
  links:
    - [Ribeira, Gaia, walk, 15]
    - [Baixa, Gaia, walk, 20]
    - [Ribeira, Baixa, walk, 10]
    - [Miragaia, Gaia, taxi, 20]
    - [Matosinhos, Baixa, metro, 40]
    - [Boavista, Baixa, metro, 20]
    - [Afurada, Foz do Douro, taxi, 20]
    - [Afurada, Serralves, taxi, 20]
    - [Afurada, Miragaia, taxi, 20]
    - [Afurada, Boavista, taxi, 18]
areas:
  - { name: Baixa, aka: [Downtown, Aliados, Clérigos], at: [41.1470, -8.6110], stay: true,
      about: "The upper town of shops, cafés and bars, handiest for the metro." }
  - { name: Ribeira, at: [41.1410, -8.6135], stay: true,
      about: "Tall, narrow houses on the quay, with a climb at the start of every outing." }
  - { name: Gaia, aka: [Vila Nova de Gaia], at: [41.1370, -8.6130], stay: true,
      about: "The south bank, covered with the long roofs of the port shippers." }
  - { name: Miragaia, aka: [Massarelos], at: [41.1460, -8.6230],
      about: "Terraced gardens and museums just downstream of the centre." }
  - { name: Boavista, at: [41.1575, -8.6320],
      about: "Offices and hotels round a large planted roundabout." }
  - { name: Serralves, at: [41.1595, -8.6595],
      about: "Villas and walled gardens halfway to the sea." }
  - { name: Foz do Douro, aka: [Foz], at: [41.1500, -8.6730],
      about: "The well-off suburb where the river meets the surf." }
  - { name: Matosinhos, at: [41.1770, -8.6890],
      about: "A fishing port with a broad beach and a street of grills." }
  - { name: Afurada, at: [41.1440, -8.6460],
      about: "A fishing village below the Arrábida bridge." }
  - { name: Antas, at: [41.1615, -8.5850],
      about: "The eastern district of the football stadium." }
hubs:
  - { name: Porto Airport, aka: [Francisco Sá Carneiro Airport], is: airport, code: OPO, at: [41.2370, -8.6700], by: metro, minutes: 45,
      how: "Line E runs to Trindade in about half an hour on a Z4 ticket." }
  - { name: Campanhã station, aka: [Porto Campanhã], is: station, at: [41.1488, -8.5855], by: train, minutes: 20,
      how: "Lisbon trains and coaches stop here, and a rail ticket covers the short hop on to São Bento." }
dishes:
  - { name: a francesinha, for: meal, about: "Steak, ham and sausage between bread, sealed in cheese and flooded with beer sauce." }
  - { name: tripas à moda do Porto, for: meal, about: "Tripe stewed with white beans, smoked meats and cumin." }
  - { name: bacalhau à Gomes de Sá, for: meal, diets: [gluten-free], about: "Flaked salt cod baked with potato, onion, egg and olives." }
  - { name: a cachorrinho, for: snack, about: "A thin, crisp hot dog with cheese and chilli, cut into bites." }
  - { name: caldo verde, for: snack, about: "Potato soup with shredded cabbage and a slice of sausage." }
  - { name: white port and tonic, for: drink, about: "The local aperitif, served long over ice." }
sights:
  - { name: Ribeira quay, aka: [Cais da Ribeira, Ribeira], is: quarter, area: Ribeira, at: [41.1406, -8.6128], fame: 5, minutes: 60, tags: [history, architecture, local-life], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "Tiled houses piled over the river", about: "Arcades line the old harbour, and the stairways of Barredo climb behind them towards the cathedral." }
  - { name: Dom Luís I Bridge, aka: [Ponte Dom Luís I], is: landmark, area: Ribeira, at: [41.1400, -8.6094], fame: 5, minutes: 30, tags: [views, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "An iron arch high above the Douro", about: "The two-deck bridge of 1886 joins both the quays and the hilltops.", tip: "Metro trains share the upper deck with walkers, so keep children close." }
  - { name: Taylor's port lodge, aka: [Taylor's Port Cellars, Port wine cellars], is: activity, area: Gaia, at: [41.1342, -8.6144], fame: 5, minutes: 100, tags: [food, history], setting: indoor, price: 3, hours: "10:00-18:00", best: afternoon, kids: dull, effort: moderate,
      why: "Port from the barrel rows to the glass", about: "An audio tour through dim, cool warehouses ends with a tasting beside a rose garden." }
  - { name: São Bento Station, aka: [Estação de São Bento, São Bento railway station], is: landmark, area: Baixa, at: [41.1456, -8.6105], fame: 5, minutes: 20, tags: [art, architecture], setting: indoor, price: 0, hours: "06:00-23:00", everyDay: true,
      why: "History told in 20,000 tiles", about: "Jorge Colaço covered the booking hall with battles, weddings and harvests in blue and white." }
  - { name: Livraria Lello, aka: [Lello Bookshop], is: shop, area: Baixa, at: [41.1469, -8.6149], fame: 4, minutes: 50, tags: [architecture, shopping], setting: indoor, price: 2, hours: "09:00-19:00; May 1,Jun 24 off", book: required,
      why: "A bookshop with a crimson staircase", about: "A neo-Gothic shop of 1906 under a stained-glass ceiling, always shoulder to shoulder.", tip: "The timed ticket can be set against the price of a book." }
  - { name: Clérigos Tower, aka: [Torre dos Clérigos, Clérigos Church], is: viewpoint, area: Baixa, at: [41.1457, -8.6146], fame: 4, minutes: 50, tags: [views, architecture], setting: mixed, price: 2, hours: "09:00-19:00", effort: moderate, book: advised,
      why: "Red roofs from a baroque bell tower", about: "Some 225 tight steps rise above Nicolau Nasoni's oval church." }
  - { name: Porto Cathedral, aka: [Sé do Porto], is: church, area: Baixa, at: [41.1428, -8.6115], fame: 4, minutes: 50, tags: [religion, history, views], setting: mixed, price: 1, hours: "09:00-17:30; Su 12:30-17:30",
      why: "A fortress church with a tiled cloister", about: "The Romanesque cathedral holds the hill where the town began, and one of its towers can be climbed." }
  - { name: Palácio da Bolsa, aka: [Stock Exchange Palace], is: palace, area: Ribeira, at: [41.1414, -8.6155], fame: 4, minutes: 55, tags: [architecture, history], setting: indoor, price: 2, hours: "09:00-18:00", book: advised, kids: dull,
      why: "The merchants' gilded Arab Room", about: "Guided tours pass through halls that the traders' association built to impress foreign investors." }
  - { name: Church of São Francisco, aka: [Igreja de São Francisco], is: church, area: Ribeira, at: [41.1410, -8.6158], fame: 4, minutes: 45, tags: [religion, art], setting: indoor, price: 2, hours: "09:00-17:30; Apr-Sep 09:00-19:00",
      why: "Gothic stone smothered in gold leaf", about: "Gilt woodcarving covers nearly every surface, and there are catacombs next door." }
  - { name: Serra do Pilar viewpoint, aka: [Miradouro da Serra do Pilar, Jardim do Morro], is: viewpoint, area: Gaia, at: [41.1383, -8.6078], fame: 4, minutes: 40, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Bridge, river and town in one frame", about: "The terrace of a round monastery church overlooks the lawn where crowds sit out the dusk." }
  - { name: Six Bridges cruise, is: boat, area: Ribeira, at: [41.1404, -8.6120], fame: 4, minutes: 60, tags: [views], setting: outdoor, price: 2, hours: "10:30-16:00; Apr-Sep 10:00-18:00", kids: great, daylight: true,
      why: "The gorge from a copy of a wine boat", about: "A short run upstream to Eiffel's railway bridge and back down towards the river mouth." }
  - { name: Bolhão Market, aka: [Mercado do Bolhão], is: market, area: Baixa, at: [41.1487, -8.6071], fame: 4, minutes: 50, tags: [food, local-life], setting: mixed, price: 0, hours: "Mo-Fr 08:00-20:00; Sa 08:00-18:00", best: morning,
      why: "Fish, fruit and wine by the glass", about: "Stalls fill the open court of a galleried market that was restored in 2022." }
  - { name: Serralves Museum and Park, aka: [Serralves, Fundação de Serralves], is: gallery, area: Serralves, at: [41.1597, -8.6598], fame: 4, minutes: 180, tags: [art, architecture, nature], setting: mixed, price: 2, hours: "10:00-18:00; Apr-Sep 10:00-19:00",
      why: "Siza's galleries and a pink villa", about: "Contemporary art shares 18 hectares with an art deco house, a treetop walk and a farm." }
  - { name: Crystal Palace Gardens, aka: [Jardins do Palácio de Cristal], is: garden, area: Miragaia, at: [41.1483, -8.6256], fame: 4, minutes: 60, tags: [nature, views], setting: outdoor, price: 0, hours: "08:00-19:00; Apr-Sep 08:00-21:00", kids: great,
      why: "Peacocks on terraces over the river", about: "Camellias and lime walks surround a domed arena that replaced the glass palace." }
  - { name: Carmo Church, aka: [Igreja do Carmo], is: church, area: Baixa, at: [41.1475, -8.6163], fame: 3, minutes: 30, tags: [architecture, religion], setting: mixed, price: 1, hours: "10:00-17:00; Mo 12:00-17:00",
      why: "A tiled flank and a sliver of a house", about: "A rococo church is parted from its Carmelite neighbour by a dwelling barely a metre wide at the front." }
  - { name: Chapel of Souls, aka: [Capela das Almas], is: landmark, area: Baixa, at: [41.1498, -8.6056], fame: 3, minutes: 15, tags: [art, religion], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "A street corner wrapped in blue", about: "The lives of St Francis and St Catherine cover the outer walls on the main shopping street." }
  - { name: Rua das Flores, is: quarter, area: Baixa, at: [41.1442, -8.6135], fame: 3, minutes: 30, tags: [shopping, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "The gentlest way down to the river", about: "The goldsmiths' street has iron balconies, buskers and soap shops." }
  - { name: Avenida dos Aliados, is: square, area: Baixa, at: [41.1482, -8.6110], fame: 3, minutes: 20, tags: [architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Where the city celebrates", about: "Domed banks and hotels slope up to the tower of the town hall." }
  - { name: Tram 1, aka: [Elétrico 1], is: ride, area: Ribeira, at: [41.1406, -8.6158], fame: 3, minutes: 70, tags: [views, history], setting: mixed, price: 1, hours: "09:30-17:30", kids: great, daylight: true,
      why: "A wooden tram along the water", about: "Vintage cars trundle from Infante to the palms of Passeio Alegre and back." }
  - { name: Foz promenade, aka: [Felgueiras Lighthouse, Farolim de Felgueiras], is: viewpoint, area: Foz do Douro, at: [41.1478, -8.6750], fame: 3, minutes: 70, tags: [views, beach], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Atlantic breakers at the river mouth", about: "A seafront path runs north from the lighthouse past coves and a 1930s pergola.", tip: "Stay off the piers in a swell, as waves sweep right over them." }
  - { name: Graham's port lodge, is: activity, area: Gaia, at: [41.1362, -8.6235], fame: 3, minutes: 100, tags: [food, history], setting: indoor, price: 3, hours: "10:00-17:30", book: required, kids: dull, effort: moderate,
      why: "A serious tasting in a working lodge", about: "Small groups tour the cellar of 1890 on a ridge west of the Gaia quay." }
  - { name: WOW Porto, aka: [World of Wine], is: museum, area: Gaia, at: [41.1350, -8.6138], fame: 3, minutes: 100, tags: [food, science], setting: indoor, price: 2, hours: "12:00-19:00",
      why: "Museums of wine, cork and chocolate", about: "Converted warehouses round a terrace, with a separate ticket for each exhibition." }
  - { name: Gaia cable car, aka: [Teleférico de Gaia], is: ride, area: Gaia, at: [41.1372, -8.6093], fame: 3, minutes: 20, tags: [views], setting: mixed, price: 1, hours: "10:00-18:00", kids: great,
      why: "Five minutes over the lodge roofs", about: "Gondolas drop from the top of the bridge to the south quay." }
  - { name: Casa da Música, is: landmark, area: Boavista, at: [41.1588, -8.6307], fame: 3, minutes: 70, tags: [architecture, music], setting: indoor, price: 2, hours: "10:00-18:00", book: advised,
      why: "Koolhaas's concrete meteorite", about: "A faceted concert hall with rippled glass walls, shown on a few guided tours a day." }
  - { name: Soares dos Reis National Museum, is: gallery, area: Miragaia, at: [41.1477, -8.6215], fame: 3, minutes: 80, tags: [art, history], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00; May 1,Jun 24 off", kids: dull,
      why: "Portugal's first public art museum", about: "Marble figures, Porto painters and Japanese screens occupy a neoclassical palace." }
  - { name: Galerias de Paris, is: nightlife, area: Baixa, at: [41.1472, -8.6142], fame: 3, minutes: 90, tags: [nightlife], setting: mixed, price: 0, hours: "20:00-02:00", best: evening, kids: no,
      why: "Bars in old cloth warehouses", about: "Two parallel streets where the drinking spills outdoors from about eleven." }
  - { name: Fado at Cálem, aka: [Caves Cálem], is: show, area: Gaia, at: [41.1378, -8.6108], fame: 2, minutes: 90, tags: [music, food], setting: indoor, price: 3, hours: "Tu-Su 18:00-19:30; Apr-Oct Tu-Su 18:30-20:00", book: advised, kids: dull,
      why: "Guitars and song with a glass of port", about: "An early evening cellar tour finishes with a short fado recital." }
  - { name: Gaia waterfront, aka: [Cais de Gaia], is: quarter, area: Gaia, at: [41.1377, -8.6140], fame: 3, minutes: 45, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Porto lit up across the water", about: "A level promenade beside the moored barges that once brought the wine downriver." }
  - { name: Passeio das Virtudes, is: viewpoint, area: Miragaia, at: [41.1447, -8.6185], fame: 2, minutes: 35, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "The students' sunset lawn", about: "A strip of grass behind railings looks west over garden terraces to the Arrábida bridge." }
  - { name: Church of Santa Clara, aka: [Igreja de Santa Clara], is: church, area: Baixa, at: [41.1425, -8.6092], fame: 2, minutes: 30, tags: [art, religion], setting: indoor, price: 1, hours: "09:30-12:30,14:00-17:00",
      why: "A plain door into a golden room", about: "The nuns' church has newly cleaned carving from floor to ceiling and few visitors." }
  - { name: Portuguese Centre of Photography, aka: [Centro Português de Fotografia], is: gallery, area: Baixa, at: [41.1447, -8.6158], fame: 2, minutes: 45, tags: [art, history], setting: indoor, price: 0, hours: "Tu-Fr 10:00-18:00; Sa,Su 15:00-19:00",
      why: "Photographs behind prison bars", about: "Exhibitions and spy cameras fill the granite cells of the old jail." }
  - { name: World of Discoveries, is: museum, area: Miragaia, at: [41.1435, -8.6212], fame: 2, minutes: 80, tags: [history], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00", kids: great,
      why: "An indoor boat ride to India and Brazil", about: "A theme-park telling of the Portuguese voyages, aimed at children." }
  - { name: Porto Tram Museum, aka: [Museu do Carro Eléctrico], is: museum, area: Miragaia, at: [41.1476, -8.6327], fame: 2, minutes: 50, tags: [history, science], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00", kids: great,
      why: "Old cars in their own power station", about: "The line-up starts with a mule-drawn carriage of the 1870s." }
  - { name: Matosinhos beach, aka: [Praia de Matosinhos], is: beach, area: Matosinhos, at: [41.1765, -8.6925], fame: 2, minutes: 100, tags: [beach, sport], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Beginners' surf at the end of the metro", about: "A wide, flat strand where schools hire out boards and wetsuits.", tip: "Check the water-quality notices before bathing." }
  - { name: Sea Life Porto, is: aquarium, area: Matosinhos, at: [41.1690, -8.6875], fame: 2, minutes: 80, tags: [animals], setting: indoor, price: 2, hours: "10:00-18:00", kids: great,
      why: "Rays and sharks for a wet day", about: "A small aquarium with a glass tunnel, opposite the Castelo do Queijo fort." }
  - { name: City Park, aka: [Parque da Cidade], is: park, area: Matosinhos, at: [41.1685, -8.6780], fame: 2, minutes: 70, tags: [nature], setting: outdoor, price: 0, hours: "08:00-20:00",
      why: "Lakes and meadows down to the sea", about: "The largest urban park in the country has ten kilometres of paths." }
  - { name: FC Porto stadium and museum, aka: [Estádio do Dragão], is: stadium, area: Antas, at: [41.1617, -8.5836], fame: 2, minutes: 120, tags: [sport], setting: mixed, price: 2, hours: "Tu-Su 10:00-18:00; Mo 14:30-18:00", kids: great,
      why: "Two European Cups and the dugout", about: "The trophy rooms are paired with a stadium tour, except around match days." }
  - { name: Afurada village, aka: [São Pedro da Afurada], is: quarter, area: Afurada, at: [41.1440, -8.6465], fame: 1, minutes: 60, tags: [local-life, food], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Nets, grills and a public wash house", about: "Laundry dries on poles by the harbour, between streets of small tiled houses." }
eateries:
  - { name: Café Santiago, area: Baixa, at: [41.1467, -8.6048], cuisine: [portuguese], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 12:00-22:45",
      why: "The francesinha others are judged by" }
  - { name: Casa Guedes, area: Baixa, at: [41.1461, -8.6033], cuisine: [sandwiches], price: 1, serves: [lunch, dinner, snack], hours: "11:00-22:00",
      why: "Roast pork and runny sheep's cheese" }
  - { name: Gazela, area: Baixa, at: [41.1443, -8.6065], cuisine: [sandwiches], price: 1, serves: [lunch, dinner, snack], hours: "Mo-Sa 12:00-22:30",
      why: "Cachorrinhos and beer at the counter" }
  - { name: Conga, area: Baixa, at: [41.1497, -8.6093], cuisine: [portuguese], price: 1, serves: [lunch, dinner], hours: "Mo-Sa 11:30-22:00",
      why: "Peppery bifanas from the window pot" }
  - { name: Majestic Café, area: Baixa, at: [41.1472, -8.6066], cuisine: [cafe], price: 3, serves: [breakfast, snack], hours: "Mo-Sa 09:00-23:00",
      why: "Dear coffee among mirrors of 1921" }
  - { name: Confeitaria do Bolhão, area: Baixa, at: [41.1483, -8.6072], cuisine: [bakery], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "Mo-Sa 07:00-19:00", kids: great,
      why: "Pastries opposite the market gate" }
  - { name: Brasão Aliados, area: Baixa, at: [41.1495, -8.6118], cuisine: [portuguese], price: 2, serves: [lunch, dinner], hours: "12:00-15:00,19:00-23:00", book: advised,
      why: "A beer hall with fried onion blossoms" }
  - { name: Abadia do Porto, area: Baixa, at: [41.1474, -8.6077], cuisine: [portuguese], price: 2, serves: [lunch, dinner], hours: "Tu-Sa 12:00-15:00,18:30-22:30; Mo 18:30-22:30",
      why: "Tripe and roast kid since 1939" }
  - { name: daTerra Baixa, area: Baixa, at: [41.1440, -8.6125], cuisine: [vegetarian], price: 1, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "12:00-15:30,19:30-22:30",
      why: "A vegan buffet in a meaty town" }
  - { name: Cantinho do Avillez, area: Ribeira, at: [41.1433, -8.6133], cuisine: [portuguese], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "12:30-15:00,19:00-23:00", book: advised,
      why: "A Lisbon chef's relaxed bistro" }
  - { name: Adega São Nicolau, area: Ribeira, at: [41.1405, -8.6147], cuisine: [portuguese], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 12:00-22:30", book: advised,
      why: "Octopus fillets with octopus rice" }
  - { name: Taberna dos Mercadores, area: Ribeira, at: [41.1414, -8.6130], cuisine: [portuguese], price: 2, serves: [lunch, dinner], hours: "Tu-Su 12:30-15:30,19:00-22:00",
      why: "Seafood açorda at a handful of tables" }
  - { name: Taberninha do Manel, area: Gaia, at: [41.1374, -8.6140], cuisine: [portuguese], price: 2, serves: [lunch, dinner], hours: "We-Su 12:00-22:00",
      why: "Small plates on the Gaia quay" }
  - { name: Vinum, area: Gaia, at: [41.1363, -8.6233], cuisine: [portuguese, basque], price: 4, serves: [lunch, dinner], hours: "12:30-16:00,19:00-23:00", book: advised, kids: dull,
      why: "Aged beef beside Graham's barrels" }
  - { name: Mercado Beira-Rio, area: Gaia, at: [41.1374, -8.6162], cuisine: [food-hall], price: 1, serves: [lunch, dinner, snack], diets: [vegetarian], hours: "11:00-22:00", kids: great,
      why: "A counter for everyone in the family" }
  - { name: Antiqvvm, area: Miragaia, at: [41.1477, -8.6283], cuisine: [fine-dining], price: 4, serves: [dinner], hours: "Tu-Sa 19:30-23:00", book: required, kids: no,
      why: "Tasting menus in a garden over the gorge" }
  - { name: O Gaveto, area: Matosinhos, at: [41.1819, -8.6915], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "12:00-23:30", book: advised,
      why: "Lobster rice and goose barnacles" }
  - { name: Cafeína, area: Foz do Douro, at: [41.1552, -8.6795], cuisine: [portuguese, french], price: 3, serves: [lunch, dinner], hours: "12:30-15:30,19:30-23:30", book: advised,
      why: "A tiled villa a block from the sea" }
  - { name: Capa Negra II, area: Boavista, at: [41.1527, -8.6310], cuisine: [portuguese], price: 2, serves: [lunch, dinner], hours: "12:00-24:00",
      why: "Meat rissoles and late suppers" }
dayTrips:
  - name: Douro Valley
    aka: [Pinhão]
    at: [41.1903, -7.5452]
    by: train
    minutes: 150
    around: taxi
    how: "A few trains a day run from Campanhã to Pinhão; sit on the right, and check for replacement buses during line works."
    about: "Terraced vineyards on schist slopes, where port is grown."
    sights:
      - { name: Pinhão river cruise, is: boat, at: [41.1893, -7.5485], fame: 4, minutes: 75, tags: [views, nature], setting: outdoor, price: 2, hours: "10:30-17:00", daylight: true,
          why: "Vine terraces where no road goes", about: "Wooden boats head upstream between the whitewashed estates." }
      - { name: Quinta do Bomfim, is: activity, at: [41.1895, -7.5405], fame: 3, minutes: 100, tags: [food, views], setting: mixed, price: 3, hours: "Tu-Su 10:00-17:30; Apr-Oct 10:30-18:30", book: required, kids: dull,
          why: "A port estate a walk from the train", about: "The home of Dow's offers winery tours, vineyard paths and a tasting terrace." }
      - { name: Pinhão station, is: landmark, at: [41.1903, -7.5450], fame: 2, minutes: 15, tags: [art], setting: outdoor, price: 0, hours: "24/7",
          why: "The grape harvest in tile panels", about: "Scenes from 1937 show the valley before the dams." }
  - name: Guimarães
    at: [41.4425, -8.2930]
    by: train
    minutes: 85
    how: "Suburban trains leave São Bento about hourly, and the old town is ten minutes from the station."
    about: "The medieval town that claims Portugal's first king."
    sights:
      - { name: Largo da Oliveira, aka: [Guimarães old town], is: quarter, at: [41.4429, -8.2928], fame: 4, minutes: 70, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
          why: "Timber balconies round twin squares", about: "An arcade joins it to Praça de São Tiago, from which Rua de Santa Maria climbs to the castle." }
      - { name: Palace of the Dukes of Braganza, aka: [Paço dos Duques], is: palace, at: [41.4465, -8.2910], fame: 3, minutes: 60, tags: [history], setting: indoor, price: 1, hours: "10:00-18:00",
          why: "Brick chimneys and boat-hull ceilings", about: "A 15th-century ducal house, heavily rebuilt under Salazar and hung with tapestries." }
      - { name: Guimarães Castle, aka: [Castle of Guimarães], is: castle, at: [41.4479, -8.2904], fame: 3, minutes: 35, tags: [history], setting: outdoor, price: 1, daylight: true, hours: "10:00-18:00", kids: great, effort: moderate,
          why: "The keep where the nation started", about: "A small ring of towers on bare boulders, with a walk along the walls." }
  - name: Braga
    at: [41.5503, -8.4250]
    by: train
    minutes: 80
    how: "Trains run from São Bento at least hourly, and bus 2 goes on from the station to Bom Jesus."
    about: "A city of archbishops and students below a hillside shrine."
    sights:
      - { name: Bom Jesus do Monte, is: church, at: [41.5547, -8.3790], fame: 4, minutes: 110, tags: [religion, architecture, views], setting: outdoor, price: 0, daylight: true, hours: "09:00-18:00", effort: moderate,
          why: "A zigzag stairway of fountains", about: "Pilgrims climb nearly 600 steps, and others take the water-powered funicular of 1882." }
      - { name: Braga Cathedral, aka: [Sé de Braga], is: church, at: [41.5499, -8.4273], fame: 3, minutes: 55, tags: [religion, history], setting: indoor, price: 1, hours: "09:30-12:30,14:30-17:30",
          why: "Twin organs in the oldest cathedral", about: "Founded in the 11th century, it holds the tombs of the first king's parents." }
    eateries:
      - { name: Frigideiras do Cantinho, at: [41.5502, -8.4250], cuisine: [bakery, portuguese], price: 1, serves: [lunch, snack], hours: "09:00-19:00",
          why: "Meat pies over Roman foundations" }
