name: São Miguel
aka: [Sao Miguel, Azores, Açores, Ponta Delgada]
depth: full
country: PT
region: europe
timeZone: Atlantic/Azores
at: [37.7396, -25.6685]
categories: [adventure, hidden-gems]
rhythm: nature
tagline: Crater lakes in mid-Atlantic
expect: >-
  The largest of the Azores is 65 km of dairy pasture, flooded craters and hot springs, with whales passing offshore.
  It is never very hot or cold, but cloud can erase a viewpoint in minutes, so look at the island's webcams and go where it is clear.
  Hydrangeas line the roads in July. The beaches are dark and the surf is strong.
highlights: [The twin lakes of Sete Cidades, Stew cooked in the ground at Furnas, Sperm whales off the south coast, An iron-brown pool in Terra Nostra Park]
bestMonths: [5, 6, 7, 8, 9]
nights: [4, 7]
climate:
  highC: [17, 17, 17, 18, 20, 22, 25, 26, 25, 22, 19, 18]
  lowC: [12, 11, 12, 12, 14, 16, 18, 19, 18, 16, 14, 13]
  rainDays: [14, 13, 13, 10, 9, 7, 5, 7, 10, 12, 13, 15]
closingDays: Jan 1,Dec 25 off
transport:
  mode: car
  kmh: 38
  accessMinutes: 7
  advice: >-
    Hire a car well ahead, since buses are timed for commuters and miss the viewpoints. From mid-June to September visitors must take a shuttle
    up the Lagoa do Fogo road by day. Expect fog and cows on the high lanes.
  links: [[Ponta Delgada, Furnas, car, 48], [Ponta Delgada, Sete Cidades, car, 35], [Ponta Delgada, Água de Pau massif, car, 35], [Vila Franca do Campo, Água de Pau massif, car, 35], [Furnas, Água de Pau massif, car, 50]]
areas:
  - { name: Ponta Delgada, at: [37.7396, -25.6685], stay: true, about: "The black-and-white port capital, with most of the restaurants." }
  - { name: Sete Cidades, aka: [Mosteiros], at: [37.8550, -25.7900], about: "The great western crater and the coast below it." }
  - { name: Furnas, at: [37.7725, -25.3100], stay: true, about: "A steaming spa village inside a volcano." }
  - { name: Ribeira Grande, at: [37.8215, -25.5210], stay: true, about: "The surfing town of the north coast, with tea fields to its east." }
  - { name: Água de Pau massif, at: [37.7700, -25.4950], about: "The wild central mountain, often in cloud." }
  - { name: Vila Franca do Campo, at: [37.7160, -25.4330], about: "The first capital, on the sunnier south shore." }
hubs:
  - { name: Ponta Delgada Airport, aka: [João Paulo II Airport], is: airport, code: PDL, at: [37.7430, -25.6965], by: taxi, minutes: 10, how: "The centre is four kilometres away by taxi or hire car." }
dishes:
  - { name: cozido das Furnas, for: meal, about: "Meats, sausage and cabbage buried for six hours in volcanic ground." }
  - { name: bife à regional, for: meal, about: "Island steak fried with whole garlic cloves and red pepper." }
  - { name: grilled limpets, for: snack, about: "Served spitting in an iron pan with garlic butter." }
  - { name: bolo lêvedo, for: snack, diets: [vegetarian], about: "A sweet, flat griddle muffin from Furnas." }
  - { name: Kima, for: drink, about: "The local passion-fruit fizz." }
sights:
  - { name: Vista do Rei, is: viewpoint, area: Sete Cidades, at: [37.8393, -25.7948], fame: 5, minutes: 30, tags: [views], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "One lake green, the other blue", about: "The classic view into the Sete Cidades crater is named after a royal visit in 1901." }
  - { name: Lagoa do Fogo viewpoint, aka: [Lagoa do Fogo], is: viewpoint, area: Água de Pau massif, at: [37.7690, -25.4870], fame: 5, minutes: 50, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "A crater lake with nothing built on it", about: "Gulls nest below the road, and a steep path drops to a pumice shore." }
  - { name: Terra Nostra Park, aka: [Parque Terra Nostra], is: garden, area: Furnas, at: [37.7715, -25.3135], fame: 5, minutes: 160, tags: [nature, wellness], setting: outdoor, price: 2, hours: "10:30-16:30", kids: great, book: advised,
      why: "A huge rust-coloured thermal pool", about: "Two centuries of camellias, cycads and tree ferns surround water at about 38°C.", tip: "The iron stains pale swimwear for good." }
  - { name: Boca do Inferno viewpoint, aka: [Miradouro da Grota do Inferno], is: viewpoint, area: Sete Cidades, at: [37.8357, -25.7590], fame: 4, minutes: 65, tags: [views, nature], setting: outdoor, price: 0, hours: "09:00-16:00; May-Sep 09:00-19:00", daylight: true, effort: moderate,
      why: "A ridge path above several craters", about: "Walk in through the cedar woods past Lagoa do Canário." }
  - { name: Whale watching from Ponta Delgada, is: boat, area: Ponta Delgada, at: [37.7392, -25.6615], fame: 4, minutes: 195, tags: [animals, nature], setting: outdoor, price: 4, hours: "08:30-12:00,13:30-17:00", book: advised, kids: great,
      why: "Sperm whales all year, blues in spring", about: "Spotters in old whalers' lookouts guide the boats by radio." }
  - { name: Furnas Lake fumaroles, aka: [Caldeiras da Lagoa das Furnas], is: nature, area: Furnas, at: [37.7685, -25.3315], fame: 4, minutes: 50, tags: [nature, food], setting: outdoor, price: 1, hours: "08:00-18:00", best: morning, kids: great,
      why: "See lunch hauled out of the ground", about: "Restaurants dig up their pots of cozido at about noon." }
  - { name: Furnas village springs, aka: [Caldeiras das Furnas], is: nature, area: Furnas, at: [37.7728, -25.3040], fame: 4, minutes: 40, tags: [nature, science], setting: outdoor, price: 0, hours: "24/7",
      why: "Boiling pits and fizzy water to taste", about: "Sacks of sweetcorn cook in the pools, and each spout has a different flavour." }
  - { name: Poça da Dona Beija, is: spa, area: Furnas, at: [37.7693, -25.3192], fame: 4, minutes: 90, tags: [wellness], setting: outdoor, price: 2, hours: "09:00-23:00", best: evening, book: required,
      why: "Hot pools under ferns, until late", about: "Five shallow basins line a warm stream." }
  - { name: Caldeira Velha, is: spa, area: Água de Pau massif, at: [37.7845, -25.5010], fame: 4, minutes: 90, tags: [wellness, nature], setting: outdoor, price: 2, hours: "09:30-17:00", book: required,
      why: "A tepid waterfall in a fern gully", about: "Timed tickets keep numbers low in the small hot pools below it." }
  - { name: Gorreana Tea Factory, aka: [Chá Gorreana], is: museum, area: Ribeira Grande, at: [37.8185, -25.4025], fame: 4, minutes: 70, tags: [food, history, views], setting: mixed, price: 0, hours: "09:00-18:00",
      why: "Tea grown by the sea since 1883", about: "Wander among old English rolling machines, then up through the clipped rows." }
  - { name: Portas da Cidade and old town, aka: [Portas da Cidade], is: quarter, area: Ponta Delgada, at: [37.7394, -25.6683], fame: 4, minutes: 65, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7",
      why: "Basalt arches and patterned pavements", about: "The triple gate leads to São Sebastião's carved doorway and a grid of narrow shopping streets." }
  - { name: Sete Cidades lakeshore, is: nature, area: Sete Cidades, at: [37.8560, -25.7865], fame: 4, minutes: 80, tags: [nature], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Kayaks and lawns on the crater floor", about: "A low bridge divides the lakes beside a sleepy village." }
  - { name: Mosteiros beach, is: beach, area: Sete Cidades, at: [37.8880, -25.8235], fame: 3, minutes: 55, tags: [beach, views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Sunset behind black sea stacks", about: "A fishing village at the western tip has dark sand and rock pools." }
  - { name: Arruda pineapple plantation, is: garden, area: Ponta Delgada, at: [37.7600, -25.6430], fame: 3, minutes: 40, tags: [food], setting: mixed, price: 0, hours: "09:00-18:00", kids: great,
      why: "Two years to grow one pineapple", about: "Whitewashed glasshouses in Fajã de Baixo show each stage." }
  - { name: Gruta do Carvão, is: nature, area: Ponta Delgada, at: [37.7485, -25.6850], fame: 3, minutes: 50, tags: [science, nature], setting: indoor, price: 2, hours: "10:00-12:30,14:00-18:00", book: required, kids: great, daylight: false,
      why: "A lava tube under the suburbs", about: "Guides hand out helmets for a short walk beneath drips of frozen rock." }
  - { name: Mercado da Graça, is: market, area: Ponta Delgada, at: [37.7418, -25.6640], fame: 3, minutes: 30, tags: [food, local-life], setting: indoor, price: 0, hours: "Mo-Sa 07:30-14:00", best: morning,
      why: "Pineapples and nine islands' cheeses", about: "The town's produce market is fullest on Friday and Saturday." }
  - { name: Carlos Machado Museum, is: museum, area: Ponta Delgada, at: [37.7435, -25.6675], fame: 2, minutes: 65, tags: [history, art, science], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:00",
      why: "A naturalist's cabinets in a convent", about: "Stuffed fish and birds share Santo André with the nuns' grilled choir." }
  - { name: António Borges Garden, is: garden, area: Ponta Delgada, at: [37.7432, -25.6757], fame: 2, minutes: 40, tags: [nature], setting: outdoor, price: 0, hours: "09:00-20:00", kids: great,
      why: "Grottoes and a giant-rooted fig", about: "A nineteenth-century plant collector's park, now public." }
  - { name: Our Lady of Peace Chapel, aka: [Ermida de Nossa Senhora da Paz], is: viewpoint, area: Vila Franca do Campo, at: [37.7280, -25.4315], fame: 3, minutes: 35, tags: [views, religion], setting: outdoor, price: 0, hours: "24/7", daylight: true, effort: moderate,
      why: "A tiled zigzag stair above the islet", about: "Ten flights climb to a view of the town and its ring-shaped crater offshore." }
  - { name: Arquipélago Arts Centre, is: gallery, area: Ribeira Grande, at: [37.8195, -25.5285], fame: 2, minutes: 55, tags: [art, architecture], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00", kids: dull,
      why: "New art in a basalt distillery", about: "Exhibitions run through the halls and cellars of an old alcohol and tobacco works." }
  - { name: Santa Bárbara beach, is: beach, area: Ribeira Grande, at: [37.8175, -25.5440], fame: 3, minutes: 100, tags: [beach, sport], setting: outdoor, price: 0, hours: "24/7",
      why: "A kilometre of grey sand and surf", about: "Schools rent boards, and lifeguards flag a bathing zone in summer." }
  - { name: Santa Iria viewpoint, is: viewpoint, area: Ribeira Grande, at: [37.8240, -25.4625], fame: 3, minutes: 20, tags: [views], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Green headlands one behind another", about: "A lay-by terrace looks along the north coast." }
  - { name: Portas do Mar, is: quarter, area: Ponta Delgada, at: [37.7390, -25.6620], fame: 2, minutes: 45, tags: [nightlife, local-life], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Marina bars and the evening stroll", about: "The harbour promenade ends in a flight of steps facing the lit town." }
eateries:
  - { name: A Tasca, area: Ponta Delgada, at: [37.7400, -25.6700], cuisine: [azorean], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 12:00-15:00,18:30-23:00", why: "Seared tuna, after a wait at the door" }
  - { name: Alcides, area: Ponta Delgada, at: [37.7405, -25.6690], cuisine: [steak], price: 3, serves: [lunch, dinner], hours: "Mo-Sa 12:00-15:00,19:00-22:00", why: "The garlic steak, since 1955" }
  - { name: Rotas da Ilha Verde, area: Ponta Delgada, at: [37.7418, -25.6678], cuisine: [vegetarian], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "Tu-Sa 12:00-15:00,19:00-22:00", book: advised, why: "A tiny, long-running vegetarian room" }
  - { name: Mané Cigano, area: Ponta Delgada, at: [37.7420, -25.6590], cuisine: [azorean], price: 1, serves: [lunch], hours: "Mo-Sa 12:00-15:00", why: "Fried mackerel at shared tables" }
  - { name: Taberna Açor, area: Ponta Delgada, at: [37.7405, -25.6655], cuisine: [azorean], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 12:00-23:00", why: "Island cheeses, sausage and wine" }
  - { name: Cais 20, area: Ponta Delgada, at: [37.7465, -25.6320], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "12:00-24:00", why: "Limpets and barnacles late at night" }
  - { name: Louvre Michaelense, area: Ponta Delgada, at: [37.7404, -25.6680], cuisine: [cafe], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "09:00-22:00", why: "Brunch in a 1904 hat shop" }
  - { name: Tony's, area: Furnas, at: [37.7742, -25.3108], cuisine: [azorean], price: 2, serves: [lunch, dinner], hours: "12:00-21:30", book: advised, why: "A heap of cozido by the church" }
  - { name: Terra Nostra Garden restaurant, area: Furnas, at: [37.7727, -25.3133], cuisine: [azorean], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "12:30-15:00,19:00-21:30", book: advised, why: "The volcanic stew, with tablecloths" }
  - { name: Caldeiras e Vulcões, area: Furnas, at: [37.7738, -25.3070], cuisine: [azorean], price: 2, serves: [lunch, dinner], hours: "12:00-15:00,19:00-21:30", why: "Ground-cooked dishes near the springs" }
  - { name: Associação Agrícola, area: Ribeira Grande, at: [37.8085, -25.5640], cuisine: [steak], price: 2, serves: [lunch, dinner], hours: "12:00-22:30", book: advised, kids: great, why: "The cattle farmers' own steakhouse" }
  - { name: Alabote, area: Ribeira Grande, at: [37.8245, -25.5225], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "Th-Mo 12:00-15:00,19:00-22:00", why: "Fish stew above the breakers" }
  - { name: Tuká Tulá, area: Ribeira Grande, at: [37.8170, -25.5445], cuisine: [seafood, grill], price: 2, serves: [lunch, dinner, drinks], hours: "Tu-Su 12:00-21:30", why: "Tuna steak on the surfers' deck" }
  - { name: Bar Caloura, area: Vila Franca do Campo, at: [37.7130, -25.4960], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "12:00-21:00; Dec,Jan off", why: "Grilled fish at a tiny harbour" }
  - { name: Queijadas do Morgado, area: Vila Franca do Campo, at: [37.7140, -25.4310], cuisine: [bakery], price: 1, serves: [snack], hours: "09:00-17:30", why: "The nuns' sugar-dusted curd cakes" }
  - { name: Restaurante São Nicolau, area: Sete Cidades, at: [37.8612, -25.7945], cuisine: [azorean], price: 1, serves: [lunch], hours: "12:00-15:30", why: "A plain lunch inside the crater" }
  - { name: O Américo de Barbosa, area: Sete Cidades, at: [37.8915, -25.8205], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "Tu-Su 12:00-15:00,18:30-21:30", why: "Roast octopus in Mosteiros" }
dayTrips:
  - { name: Nordeste, at: [37.8250, -25.1700], by: car, minutes: 60, around: car, how: "Take the north-coast expressway to its end.", about: "The remote east, where the cliff-top viewpoints are kept as gardens.",
      sights: [
        { name: Ribeira dos Caldeirões, is: park, at: [37.8425, -25.2670], fame: 4, minutes: 60, tags: [nature], setting: outdoor, price: 0, hours: "24/7", kids: great, why: "A waterfall and old watermills", about: "Paths follow the millstream through tree ferns and hydrangeas." },
        { name: Ponta do Sossego, is: viewpoint, at: [37.7995, -25.1465], fame: 3, minutes: 40, tags: [views], setting: outdoor, price: 0, hours: "24/7", daylight: true, why: "Flower beds on a wooded precipice", about: "Thatched picnic shelters and resident cats face the open Atlantic." },
        { name: Arnel Lighthouse, is: landmark, at: [37.8240, -25.1385], fame: 3, minutes: 50, tags: [views], setting: outdoor, price: 0, hours: "24/7", daylight: true, effort: hard, why: "The oldest light in the Azores", about: "Leave the car at the top, because the lane down is alarmingly steep." } ] }
  - { name: Faial da Terra, at: [37.7430, -25.2100], by: car, minutes: 75, around: car, how: "Drive through Furnas and Povoação.", about: "A village at the mouth of a forested ravine.",
      sights: [
        { name: Salto do Prego trail, aka: [Sanguinho], is: hike, at: [37.7480, -25.1975], fame: 3, minutes: 150, tags: [nature], setting: outdoor, price: 0, hours: "24/7", effort: moderate, why: "A waterfall and a deserted hamlet", about: "A muddy loop of under five kilometres returns by the stone cottages of Sanguinho." },
        { name: Pico dos Bodes, is: viewpoint, at: [37.7420, -25.2150], fame: 2, minutes: 25, tags: [views], setting: outdoor, price: 0, hours: "24/7", daylight: true, why: "The south coast from end to end", about: "A grassy top stands high between two valleys." } ] }
  - { name: Capelas coast, at: [37.8330, -25.6800], by: car, minutes: 25, around: car, how: "Cross the island's narrow waist north of the capital.", about: "A former whaling shore of low black cliffs.",
      sights: [
        { name: Oficina-Museu das Capelas, is: museum, at: [37.8290, -25.6850], fame: 2, minutes: 65, tags: [history, local-life], setting: indoor, price: 1, hours: "Mo-Sa 09:00-12:00,13:00-17:00", kids: great, why: "A teacher's indoor street of old shops", about: "A barber's, a printer's and a tavern have been reassembled behind a private house." },
        { name: Capelas cliffs, is: viewpoint, at: [37.8415, -25.6870], fame: 2, minutes: 40, tags: [views], setting: outdoor, price: 0, hours: "24/7", daylight: true, why: "A rock arch like an elephant's trunk", about: "Lookouts once scanned this sea for spouts, above a harbour cut into the rock." } ] }
