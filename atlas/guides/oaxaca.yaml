name: Oaxaca
aka: [Oaxaca de Juárez, Oaxaca City]
depth: full
country: MX
region: latin-america
timeZone: America/Mexico_City
at: [17.0635, -96.7240]
categories: [city, hidden-gems]
tagline: Mole, mezcal and green stone
expect: >-
  Oaxaca is a low, walkable colonial city at 1,550 m, ringed by Zapotec ruins and villages that each practise one craft.
  People come above all to eat, in smoky markets as much as in restaurants, and a wedding parade with giant puppets passes most weekends.
  Rooms go months ahead for the Guelaguetza in July and the Day of the Dead.
  Protests sometimes block roads, summer afternoons bring storms, and the tap water is not for drinking.
highlights: [The hilltop plaza of Monte Albán, Gold stucco in Santo Domingo, Grilled tasajo in the market's smoke hall, Mezcal where it is distilled, Mineral pools at Hierve el Agua]
bestMonths: [10, 11, 12, 1, 2, 3]
nights: [4, 6]
climate:
  highC: [28, 30, 32, 33, 32, 29, 28, 28, 28, 28, 28, 27]
  lowC: [9, 10, 13, 15, 16, 17, 16, 16, 16, 14, 11, 9]
  rainDays: [1, 1, 2, 4, 9, 16, 15, 15, 15, 6, 2, 1]
closingDays: Jan 1,Dec 25 off
transport:
  mode: taxi
  kmh: 18
  accessMinutes: 7
  advice: >-
    The centre is a flat grid that takes 25 minutes to cross on foot. Yellow taxis have no meters, so agree the fare or book on DiDi.
    Maroon and white shared taxis serve the villages cheaply, and a driver by the hour is the easiest way to see several in a day.
  links: [[Monte Albán, Centro, taxi, 30], [Monte Albán, Santo Domingo, taxi, 35], [Monte Albán, Jalatlaco, taxi, 35], [Monte Albán, Xochimilco, taxi, 35], [Cerro del Fortín, Santo Domingo, walk, 25], [Cerro del Fortín, Centro, walk, 30]]
areas:
  - { name: Centro, aka: [Centro Histórico], at: [17.0605, -96.7260], stay: true, about: "The busy blocks round the main square and the covered markets." }
  - { name: Santo Domingo, at: [17.0660, -96.7235], stay: true, about: "The polished upper centre of galleries, roof terraces and courtyard hotels." }
  - { name: Jalatlaco, at: [17.0675, -96.7160], stay: true, about: "A cobbled former tanners' quarter beyond El Llano park." }
  - { name: Xochimilco, at: [17.0750, -96.7235], stay: true, about: "The oldest barrio, north of the highway." }
  - { name: Reforma, at: [17.0790, -96.7140], about: "A modern residential grid where Oaxacans go out to eat." }
  - { name: Cerro del Fortín, at: [17.0680, -96.7320], about: "The hill at the north-west corner of the centre." }
  - { name: Monte Albán, at: [17.0450, -96.7670], about: "A levelled mountain 400 m above the valley." }
  - { name: Atzompa, at: [17.0960, -96.7830], about: "A potters' town on the north-western outskirts." }
  - { name: El Tule, at: [17.0465, -96.6360], about: "A tidy village 10 km east on the Mitla road." }
hubs:
  - { name: Oaxaca Airport, aka: [Xoxocotlán International Airport], is: airport, code: OAX, at: [17.0005, -96.7220], by: taxi, minutes: 30, how: "Buy a seat in a shared van or a private car at the desk in arrivals." }
  - { name: ADO bus station, is: coach, at: [17.0712, -96.7165], by: taxi, minutes: 12, how: "First-class coaches stop on the north edge of Jalatlaco, 20 minutes' walk from the centre." }
dishes:
  - { name: mole negro, for: meal, about: "A black sauce of charred chillies, seeds and a little chocolate, over turkey or chicken." }
  - { name: a tlayuda, for: meal, about: "A huge tortilla crisped over coals with lard, beans and string cheese." }
  - { name: memelas, for: snack, about: "Thick pinched maize cakes from the morning griddle." }
  - { name: tamales oaxaqueños, for: meal, about: "Maize dough and mole steamed in a banana leaf." }
  - { name: chapulines, for: snack, about: "Grasshoppers toasted with garlic, lime and salt." }
  - { name: tejate, for: drink, diets: [vegetarian, vegan], about: "Cold maize, cacao and mamey seed under a curdled-looking foam." }
  - { name: mezcal, for: drink, about: "Spirit of pit-roasted agave, sipped neat and slowly." }
sights:
  - { name: Monte Albán, is: ruins, area: Monte Albán, at: [17.0470, -96.7655], fame: 5, minutes: 170, tags: [history, views, architecture], setting: outdoor, price: 2, hours: "08:00-17:00", best: morning, effort: moderate, everyDay: true,
      why: "The Zapotec capital on its mountain", about: "Pyramids, a ball court and carved captives surround a plaza begun about 500 BC.", tip: "Last entry is at 16:00, and there is almost no shade." }
  - { name: Santo Domingo Church, aka: [Templo de Santo Domingo de Guzmán, Church of Santo Domingo de Guzmán], is: church, area: Santo Domingo, at: [17.0657, -96.7232], fame: 5, minutes: 35, tags: [architecture, religion, art], setting: indoor, price: 0, hours: "Mo-Sa 08:00-13:00,16:00-19:00; Su 16:00-19:00", everyDay: true,
      why: "Gilded stucco on every surface", about: "Look up just inside the door for St Dominic's family tree, modelled as a vine." }
  - { name: 20 de Noviembre Market, aka: [Mercado 20 de Noviembre, Pasillo de Humo], is: market, area: Centro, at: [17.0577, -96.7272], fame: 5, minutes: 55, tags: [food, local-life], setting: indoor, price: 0, hours: "07:00-20:00",
      why: "A corridor of smoke and grilling beef", about: "Choose meat by weight in the side hall, or sit at a counter for hot chocolate and egg bread." }
  - { name: Zócalo, aka: [Plaza de la Constitución], is: square, area: Centro, at: [17.0605, -96.7254], fame: 4, minutes: 50, tags: [local-life, music], setting: outdoor, price: 0, hours: "24/7", best: evening, kids: great,
      why: "Marimbas and balloons under the laurels", about: "The arcaded main square is shared by cafés, shoe-shiners, dancers and protest camps." }
  - { name: Museum of Oaxacan Cultures, aka: [Museo de las Culturas de Oaxaca], is: museum, area: Santo Domingo, at: [17.0661, -96.7233], fame: 4, minutes: 110, tags: [history, art, architecture], setting: indoor, price: 2, hours: "Tu-Su 10:00-16:00",
      why: "Mixtec gold from Tomb 7", about: "The vast Dominican monastery holds the Monte Albán treasure and a turquoise-covered skull." }
  - { name: Ethnobotanical Garden, aka: [Jardín Etnobotánico de Oaxaca], is: garden, area: Santo Domingo, at: [17.0660, -96.7217], fame: 4, minutes: 70, tags: [nature, science], setting: outdoor, price: 1, hours: "Mo-Sa 10:00-15:30",
      why: "Walls of cactus behind the monastery", about: "Plants that the state's peoples eat, weave and heal with, seen only with a guide.", tip: "Groups are small and cannot be booked, so queue early at the Reforma gate." }
  - { name: Macedonio Alcalá, aka: [Andador Turístico], is: quarter, area: Santo Domingo, at: [17.0637, -96.7240], fame: 4, minutes: 45, tags: [architecture, shopping], setting: outdoor, price: 0, hours: "24/7",
      why: "The street that all parades come down", about: "A pedestrian spine of green-stone mansions between the two great churches." }
  - { name: Benito Juárez Market, aka: [Mercado Benito Juárez], is: market, area: Centro, at: [17.0589, -96.7267], fame: 4, minutes: 45, tags: [food, shopping], setting: indoor, price: 0, hours: "07:00-20:00", best: morning,
      why: "String cheese and heaps of grasshoppers", about: "An iron-roofed hall of the 1890s with mole pastes, sandals and fruit waters." }
  - { name: Jalatlaco murals, aka: [Barrio de Jalatlaco], is: quarter, area: Jalatlaco, at: [17.0675, -96.7155], fame: 4, minutes: 60, tags: [art, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Dancing skeletons on every other wall", about: "Painted lanes strung with paper flags around the church of San Matías." }
  - { name: Tule Tree, aka: [Árbol del Tule], is: nature, area: El Tule, at: [17.0465, -96.6361], fame: 4, minutes: 40, tags: [nature], setting: outdoor, price: 1, hours: "09:00-18:00", kids: great, everyDay: true,
      why: "The stoutest trunk in the world", about: "A Montezuma cypress some 14 m across, in whose bark children point out animal shapes." }
  - { name: Oaxaca Cathedral, aka: [Catedral de Nuestra Señora de la Asunción], is: church, area: Centro, at: [17.0617, -96.7253], fame: 3, minutes: 25, tags: [religion, architecture], setting: indoor, price: 0, hours: "Mo-Sa 09:00-19:00; Su 14:00-18:00", everyDay: true,
      why: "Built low and thick against earthquakes", about: "A deeply carved front of 1733 faces the Alameda." }
  - { name: Basilica of La Soledad, aka: [Basílica de Nuestra Señora de la Soledad], is: church, area: Centro, at: [17.0635, -96.7303], fame: 3, minutes: 45, tags: [religion, architecture], setting: mixed, price: 0, hours: "Mo-Sa 08:00-19:00; Su 14:00-18:00", everyDay: true,
      why: "The patron saint, and sorbet outside", about: "Its façade folds like a screen, beside a terrace of stalls selling burnt-milk and cactus-fruit ices." }
  - { name: Textile Museum, aka: [Museo Textil de Oaxaca], is: museum, area: Centro, at: [17.0604, -96.7225], fame: 3, minutes: 45, tags: [art, history], setting: indoor, price: 0, hours: "11:00-18:00",
      why: "Huipiles shown as works of art", about: "Changing displays of weaving and natural dyes in an eighteenth-century house." }
  - { name: Xochimilco and the aqueduct, aka: [Los Arquitos, Barrio de Xochimilco], is: quarter, area: Xochimilco, at: [17.0722, -96.7245], fame: 3, minutes: 65, tags: [local-life, art, history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Front doors tucked under old arches", about: "Follow the colonial water channel north to streets where pedal looms still clack." }
  - { name: San Pablo Cultural Centre, aka: [Centro Cultural San Pablo], is: gallery, area: Centro, at: [17.0610, -96.7226], fame: 3, minutes: 40, tags: [architecture, art], setting: indoor, price: 0, hours: "10:00-19:00; Su 10:00-18:00",
      why: "Steel and glass in a 1529 convent", about: "A rescued cloister with exhibitions and a library of indigenous languages." }
  - { name: Graphic Arts Institute, aka: [IAGO, Instituto de Artes Gráficas de Oaxaca], is: gallery, area: Santo Domingo, at: [17.0664, -96.7238], fame: 3, minutes: 40, tags: [art], setting: indoor, price: 0, hours: "Mo,We-Sa 10:00-19:00", kids: dull,
      why: "Francisco Toledo's gift of prints", about: "The painter's former house has small shows and art books to read under a vine." }
  - { name: Mezcaloteca, is: nightlife, area: Santo Domingo, at: [17.0655, -96.7214], fame: 3, minutes: 70, tags: [food, nightlife], setting: indoor, price: 2, hours: "Mo-Sa 16:00-21:00", book: required, kids: "no",
      why: "A lesson in mezcal, glass by glass", about: "Tutored tastings of small village batches at a bar lit like a library." }
  - { name: Central de Abastos, aka: [Mercado de Abastos], is: market, area: Centro, at: [17.0580, -96.7350], fame: 3, minutes: 80, tags: [food, local-life], setting: mixed, price: 0, hours: "07:00-16:00", best: morning, kids: dull,
      why: "The enormous market that feeds the rest", about: "Acres of chillies, flowers and clay pots, at their fullest on Saturday.", tip: "Pickpockets are a real risk, so carry little and consider a guide." }
  - { name: Stamp Museum, aka: [MUFI, Museo de la Filatelia de Oaxaca], is: museum, area: Santo Domingo, at: [17.0662, -96.7213], fame: 3, minutes: 40, tags: [art, history], setting: indoor, price: 0, hours: "11:00-18:00", kids: great,
      why: "Frida Kahlo's letters to her doctor", about: "White patios, pull-out drawers and a Beetle covered in postage stamps." }
  - { name: Álvarez Bravo Photography Centre, aka: [Centro Fotográfico Manuel Álvarez Bravo], is: gallery, area: Santo Domingo, at: [17.0648, -96.7251], fame: 2, minutes: 30, tags: [art], setting: indoor, price: 0, hours: "We-Mo 10:00-18:00", kids: dull,
      why: "Mexican photography round a pool", about: "A few rooms of documentary and experimental work that change often." }
  - { name: Museum of Oaxacan Painters, aka: [MUPO, Museo de los Pintores Oaxaqueños], is: gallery, area: Centro, at: [17.0622, -96.7256], fame: 2, minutes: 45, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00",
      why: "What the state's artists are doing now", about: "Temporary shows on two floors of a former girls' college by the cathedral." }
  - { name: Casa Juárez, aka: [Museo de Sitio Casa Juárez], is: museum, area: Santo Domingo, at: [17.0672, -96.7247], fame: 2, minutes: 30, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:00", kids: dull,
      why: "Where a future president learnt to read", about: "The bookbinder's home that took in Benito Juárez as a Zapotec boy of twelve." }
  - { name: Cerro del Fortín viewpoint, aka: [Auditorio Guelaguetza], is: viewpoint, area: Cerro del Fortín, at: [17.0675, -96.7315], fame: 3, minutes: 40, tags: [views], setting: outdoor, price: 0, daylight: true, hours: "24/7", best: sunset, effort: moderate,
      why: "Three valleys from the festival hill", about: "A long stairway rises to the tented amphitheatre and a terrace over the city.", tip: "Keep off the wooded paths above, and come down before dark." }
  - { name: El Llano, aka: [Parque Juárez], is: park, area: Jalatlaco, at: [17.0685, -96.7195], fame: 2, minutes: 35, tags: [local-life, nature], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Fountains, skaters and sweetcorn carts", about: "Two blocks of old ash trees guarded by stone lions." }
  - { name: Macedonio Alcalá Theatre, aka: [Teatro Macedonio Alcalá], is: landmark, area: Centro, at: [17.0615, -96.7235], fame: 2, minutes: 15, tags: [architecture, music], setting: outdoor, price: 0, hours: "24/7",
      why: "A corner of Paris from 1909", about: "The green dome is seen from the street, and the plush interior with a concert ticket." }
  - { name: San Felipe Neri, aka: [Templo de San Felipe Neri], is: church, area: Centro, at: [17.0626, -96.7277], fame: 2, minutes: 20, tags: [religion, art], setting: indoor, price: 0, hours: "Mo-Sa 09:00-13:00,17:00-19:00", kids: dull,
      why: "Baroque altars, Art Nouveau walls", about: "The church in which Juárez married in 1843 has kept its gilded woodwork." }
  - { name: Sánchez Pascuas Market, aka: [Mercado Sánchez Pascuas], is: market, area: Santo Domingo, at: [17.0690, -96.7258], fame: 2, minutes: 35, tags: [food, local-life], setting: indoor, price: 0, hours: "07:30-16:00", best: morning,
      why: "Tamales with the neighbours", about: "A small, calm market with juice stands and griddles at the back." }
  - { name: La Merced Market, aka: [Mercado de la Merced], is: market, area: Centro, at: [17.0612, -96.7165], fame: 2, minutes: 40, tags: [food, local-life], setting: indoor, price: 0, hours: "07:00-16:00", best: morning,
      why: "Where the cookery teachers shop", about: "Known for dried chillies and for empanadas filled with squash flowers." }
  - { name: Handicrafts Market, aka: [Mercado de Artesanías], is: shop, area: Centro, at: [17.0562, -96.7293], fame: 2, minutes: 40, tags: [shopping], setting: indoor, price: 0, hours: "10:00-19:00",
      why: "Embroidered blouses at fair prices", about: "Plain aisles of textiles, where some stallholders weave as they wait." }
  - { name: Guelaguetza show at Quinta Real, is: show, area: Santo Domingo, at: [17.0640, -96.7230], fame: 2, minutes: 120, tags: [music, local-life], setting: indoor, price: 3, hours: "Fr 19:00-21:00", best: evening, book: required,
      why: "The July festival's dances, all year", about: "Feather and pineapple dances in a convent chapel, with a buffet included." }
  - { name: In Situ, is: nightlife, area: Centro, at: [17.0635, -96.7268], fame: 2, minutes: 60, tags: [nightlife, food], setting: indoor, price: 2, hours: "Mo-Sa 14:00-23:00", best: evening, kids: "no",
      why: "Wild-agave mezcals to the ceiling", about: "A small bar run by the writer Ulises Torrentera, who has catalogued the spirit for decades." }
  - { name: Txalaparta, is: nightlife, area: Santo Domingo, at: [17.0640, -96.7260], fame: 2, minutes: 90, tags: [nightlife, music], setting: indoor, price: 1, hours: "20:00-02:00", best: evening, kids: "no",
      why: "Cumbia in a rambling old house", about: "Several rooms and a roof where students and travellers dance late." }
  - { name: BS Children's Library, aka: [Biblioteca Infantil BS], is: activity, area: Xochimilco, at: [17.0742, -96.7228], fame: 1, minutes: 40, tags: [architecture, art], setting: mixed, price: 0, hours: "Mo-Sa 10:00-18:00", kids: great,
      why: "Picture books in a winding garden", about: "An S-shaped building threaded between trees, with tiles by local artists." }
  - { name: Children's Museum of Oaxaca, aka: [Museo Infantil de Oaxaca, Old railway station], is: museum, area: Centro, at: [17.0675, -96.7385], fame: 2, minutes: 70, tags: [history, science], setting: mixed, price: 0, hours: "Tu-Su 11:00-18:00", kids: great,
      why: "Old railway wagons and room to play", about: "The station of 1892 now holds hands-on exhibits and workshops in Spanish." }
  - { name: Espacio Zapata, is: gallery, area: Santo Domingo, at: [17.0662, -96.7260], fame: 1, minutes: 25, tags: [art, shopping], setting: indoor, price: 0, hours: "Mo-Sa 11:00-18:00", kids: dull,
      why: "Protest woodcuts fresh off the press", about: "The workshop of a collective formed during the 2006 teachers' uprising." }
  - { name: Casa de la Ciudad, is: museum, area: Centro, at: [17.0633, -96.7265], fame: 1, minutes: 30, tags: [history, architecture], setting: indoor, price: 0, hours: "10:00-19:00",
      why: "How the street grid grew", about: "Maps and old photographs in a yellow mansion that also holds the Henestrosa library." }
  - { name: Calle Mina chocolate mills, is: shop, area: Centro, at: [17.0570, -96.7278], fame: 3, minutes: 25, tags: [food, shopping], setting: indoor, price: 0, hours: "08:00-20:00", kids: great,
      why: "Cacao ground warm while you watch", about: "Families bring their own recipes of almond, sugar and cinnamon to shops such as Mayordomo." }
  - { name: Atzompa ruins, aka: [Zona Arqueológica de Atzompa], is: ruins, area: Atzompa, at: [17.0885, -96.7850], fame: 2, minutes: 80, tags: [history, views], setting: outdoor, price: 1, hours: "09:00-16:00", effort: moderate,
      why: "Monte Albán's empty satellite", about: "Noble houses and three ball courts on a hill that you may have to yourself." }
  - { name: Atzompa pottery market, is: shop, area: Atzompa, at: [17.1015, -96.7780], fame: 1, minutes: 35, tags: [shopping, art], setting: indoor, price: 0, hours: "10:00-18:00",
      why: "Green-glazed pots from their makers", about: "Dozens of households each keep a labelled shelf in one shared hall." }
  - { name: Plaza de Santo Domingo by night, is: square, area: Santo Domingo, at: [17.0653, -96.7236], fame: 3, minutes: 40, tags: [local-life, music], setting: outdoor, price: 0, hours: "24/7", best: evening, kids: great,
      why: "Brass bands and floodlit towers", about: "People sit along the agave beds eating esquites, and on Saturdays wedding parties dance past." }
eateries:
  - { name: Casa Oaxaca El Restaurante, area: Santo Domingo, at: [17.0652, -96.7224], cuisine: [oaxacan], price: 4, serves: [lunch, dinner], hours: "13:00-22:30; Su 13:00-20:30", book: required, why: "Salsa ground at your rooftop table" }
  - { name: Los Danzantes, area: Santo Domingo, at: [17.0650, -96.7240], cuisine: [oaxacan], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "13:00-22:30", book: advised, why: "Moles in a tall adobe courtyard" }
  - { name: Levadura de Olla, area: Santo Domingo, at: [17.0645, -96.7250], cuisine: [oaxacan], price: 3, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "Mo-Sa 13:00-21:00", book: advised, why: "Native tomatoes and mountain recipes" }
  - { name: Origen, area: Centro, at: [17.0606, -96.7238], cuisine: [oaxacan], price: 3, serves: [lunch, dinner], hours: "13:30-22:00", book: advised, why: "Rodolfo Castellanos's modern cooking" }
  - { name: Criollo, area: Centro, at: [17.0660, -96.7365], cuisine: [oaxacan], price: 4, serves: [dinner], hours: "18:00-22:00", book: required, why: "A set menu in a yard with hens" }
  - { name: Las Quince Letras, area: Santo Domingo, at: [17.0640, -96.7210], cuisine: [oaxacan], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "13:00-21:00", why: "Three moles on one plate" }
  - { name: Restaurante Catedral, area: Centro, at: [17.0630, -96.7254], cuisine: [oaxacan], price: 3, serves: [breakfast, lunch, dinner], hours: "We-Mo 08:00-22:00", why: "Suckling pig and white cloths since 1976" }
  - { name: Zandunga, area: Santo Domingo, at: [17.0665, -96.7246], cuisine: [oaxacan], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 14:00-22:00", why: "Garnachas from the Isthmus" }
  - { name: La Olla, area: Santo Domingo, at: [17.0646, -96.7217], cuisine: [oaxacan], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian, vegan], hours: "Mo-Sa 08:00-21:30", why: "Pilar Cabrera's lighter home cooking" }
  - { name: Itanoní, area: Reforma, at: [17.0800, -96.7170], cuisine: [oaxacan], price: 1, serves: [breakfast, lunch], diets: [vegetarian, gluten-free], hours: "Mo-Sa 07:30-16:00; Su 08:00-14:00", why: "Heirloom maize from clay griddles" }
  - { name: Tlayudas Libres, area: Centro, at: [17.0628, -96.7183], cuisine: [oaxacan, street-food], price: 1, serves: [dinner], hours: "19:00-01:00", why: "Late tlayudas straight from the coals" }
  - { name: Fonda Florecita, area: Centro, at: [17.0613, -96.7164], cuisine: [oaxacan], price: 1, serves: [breakfast], hours: "08:00-13:00", why: "Enfrijoladas inside La Merced" }
  - { name: Comedor La Abuelita, area: Centro, at: [17.0577, -96.7274], cuisine: [oaxacan], price: 1, serves: [breakfast, lunch], hours: "07:30-19:00", why: "A market counter over a century old" }
  - { name: Lechoncito de Oro, area: Centro, at: [17.0630, -96.7181], cuisine: [tacos], price: 1, serves: [dinner], hours: "Mo-Sa 20:00-02:00", why: "Pork tacos with crackling, standing up" }
  - { name: Boulenc, area: Centro, at: [17.0640, -96.7264], cuisine: [bakery, cafe], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian, vegan], hours: "Mo-Sa 08:30-22:00", why: "Sourdough, shakshuka and a queue" }
  - { name: Hierba Dulce, area: Santo Domingo, at: [17.0648, -96.7262], cuisine: [oaxacan, vegan], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan, gluten-free], hours: "We-Su 13:00-21:00", why: "Village dishes without lard or cheese" }
  - { name: Tierra del Sol, area: Santo Domingo, at: [17.0650, -96.7217], cuisine: [oaxacan], price: 3, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "08:00-22:00", why: "Mixtec moles overlooking the garden" }
  - { name: Casa Taviche, area: Centro, at: [17.0598, -96.7200], cuisine: [mexican], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "Th-Tu 12:00-21:30", why: "A bargain three-course lunch" }
  - { name: Ancestral, area: Xochimilco, at: [17.0750, -96.7225], cuisine: [oaxacan], price: 3, serves: [lunch, dinner], hours: "13:00-21:00", why: "Sharing boards under the trees" }
  - { name: Aguas Casilda, area: Centro, at: [17.0589, -96.7266], cuisine: [drinks], price: 1, serves: [snack], diets: [vegetarian], hours: "Mo-Sa 10:00-17:00", kids: great, why: "Horchata with prickly pear since 1926" }
dayTrips:
  - name: Mitla and Hierve el Agua
    at: [16.9250, -96.3600]
    by: taxi
    minutes: 65
    around: taxi
    how: "Hire a driver or join a tour along Highway 190. Local disputes sometimes close the springs, so ask first."
    about: "The dry eastern valley of agave fields, stone mosaics and mineral springs."
    sights:
      - { name: Hierve el Agua, is: nature, at: [16.8657, -96.2760], fame: 5, minutes: 130, tags: [nature, views], setting: outdoor, price: 1, hours: "08:00-17:00", best: morning, effort: moderate, kids: great,
          why: "Pools on the lip of a stone waterfall", about: "Cool springs have coated two cliffs in white mineral, and a steep loop path goes beneath them." }
      - { name: Mitla, is: ruins, at: [16.9272, -96.3593], fame: 4, minutes: 70, tags: [history, architecture], setting: outdoor, price: 2, hours: "Tu-Sa 10:00-16:00; Su 10:00-14:00",
          why: "Fretwork walls fitted without mortar", about: "Palaces of the Zapotec high priests, with a Spanish church built on top of one." }
      - { name: Santiago Matatlán distilleries, is: activity, at: [16.8660, -96.3830], fame: 3, minutes: 70, tags: [food], setting: mixed, price: 1, hours: "10:00-17:30", kids: dull,
          why: "Roasting pits and horse-drawn mills", about: "Family palenques along the highway show how mezcal is made and pour samples." }
  - name: Teotitlán and Tlacolula
    at: [16.9900, -96.5000]
    by: taxi
    minutes: 45
    around: taxi
    how: "Shared taxis and buses leave from beside the baseball stadium. Sunday is the day to go."
    about: "A Zapotec weaving town and the valley's greatest weekly market."
    sights:
      - { name: Teotitlán del Valle, is: quarter, at: [17.0290, -96.5200], fame: 4, minutes: 120, tags: [art, shopping, local-life], setting: mixed, price: 0, hours: "10:00-18:00",
          why: "Rugs dyed with cochineal and indigo", about: "Most households have a loom, and many will demonstrate with no duty to buy." }
      - { name: Tlacolula Sunday market, is: market, at: [16.9545, -96.4760], fame: 4, minutes: 110, tags: [food, local-life], setting: mixed, price: 0, hours: "Su 08:00-17:00", best: morning,
          why: "Live turkeys and goat barbacoa", about: "Villagers in flowered aprons fill a kilometre of streets under tarpaulins." }
      - { name: Yagul, is: ruins, at: [16.9583, -96.4505], fame: 2, minutes: 60, tags: [history, views], setting: outdoor, price: 1, hours: "We-Su 10:00-15:00", effort: moderate,
          why: "A maze-like palace among cactus", about: "A path climbs past the ball court to a fortress rock above the valley." }
    eateries:
      - { name: Tlamanalli, at: [17.0260, -96.5225], cuisine: [oaxacan], price: 3, serves: [lunch], hours: "Tu-Su 13:00-16:00", book: advised, why: "Abigail Mendoza's Zapotec kitchen" }
  - name: Southern craft villages
    at: [16.9100, -96.7000]
    by: taxi
    minutes: 40
    around: taxi
    how: "All three lie along Highway 175 beyond the airport, and Friday is market day in Ocotlán."
    about: "Black pottery, painted wooden beasts and a country market town."
    sights:
      - { name: San Martín Tilcajete, aka: [Jacobo and María Ángeles workshop], is: activity, at: [16.8600, -96.6950], fame: 3, minutes: 90, tags: [art, shopping], setting: mixed, price: 0, hours: "09:00-17:30", kids: great,
          why: "Watch alebrijes carved and painted", about: "Workshops turn copal wood into fantastic animals covered in tiny patterns." }
      - { name: Doña Rosa pottery, aka: [Alfarería Doña Rosa, San Bartolo Coyotepec], is: shop, at: [16.9545, -96.7060], fame: 3, minutes: 50, tags: [art, shopping], setting: indoor, price: 0, hours: "09:00-18:00",
          why: "Black clay burnished with quartz", about: "Her descendants shape jars on two saucers instead of a wheel." }
      - { name: Ocotlán market, aka: [Ocotlán de Morelos], is: market, at: [16.7915, -96.6750], fame: 2, minutes: 70, tags: [food, local-life], setting: mixed, price: 0, hours: "08:00-17:00",
          why: "Stalls beside a blue and white church", about: "The covered hall trades daily in the home town of the painter Rodolfo Morales." }
    eateries:
      - { name: La Cocina de Frida, at: [16.7913, -96.6752], cuisine: [oaxacan], price: 1, serves: [breakfast, lunch], hours: "09:00-17:00", why: "Moles from a cook dressed as Kahlo" }
