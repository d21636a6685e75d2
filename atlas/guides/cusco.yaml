name: Cusco
aka: [Cuzco, Qosqo, Machu Picchu]
depth: full
country: PE
region: latin-america
timeZone: America/Lima
at: [-13.5167, -71.9788]
categories: [adventure]
rhythm: nature
tagline: Inca walls and thin mountain air
expect: >-
  Cusco is a Spanish town built on the walls of the Inca capital, and the base for Machu Picchu and the Sacred Valley.
  At 3,400 metres most people feel the altitude, so keep the first two days gentle. May to September is dry, with freezing nights.
  Machu Picchu tickets sell out months ahead, and strikes or landslides sometimes stop the trains.
highlights: [The train to Machu Picchu, The giant stones of Sacsayhuamán, Salt terraces at Maras, Breakfast in San Pedro Market]
bestMonths: [4, 5, 6, 7, 8, 9, 10]
nights: [5, 7]
climate:
  highC: [19, 19, 20, 20, 21, 20, 20, 21, 21, 21, 22, 21]
  lowC: [7, 7, 7, 5, 3, 1, 0, 2, 4, 6, 6, 7]
  rainDays: [19, 16, 14, 7, 2, 1, 1, 2, 5, 9, 11, 15]
transport:
  mode: taxi
  kmh: 20
  accessMinutes: 7
  advice: >-
    Walk the centre slowly and take an app or hotel taxi uphill. The Boleto Turístico, bought with cash at any site that it covers,
    is the only ticket for most ruins and several museums. It does not include the churches or Machu Picchu.
  links: [[Historic centre, Sacsayhuamán hills, taxi, 20], [San Blas, Sacsayhuamán hills, taxi, 18], [San Pedro, Sacsayhuamán hills, taxi, 22]]
areas:
  - { name: Historic centre, aka: [Centro Histórico], at: [-13.5167, -71.9788], stay: true, about: "Arcaded squares and courtyard hotels on fairly level ground." }
  - { name: San Blas, at: [-13.5150, -71.9742], stay: true, about: "Workshops and guesthouses up steep cobbled lanes." }
  - { name: San Pedro, at: [-13.5213, -71.9826], about: "The busy market streets beyond the Santa Clara arch." }
  - { name: Sacsayhuamán hills, at: [-13.5070, -71.9760], about: "Eucalyptus woods and Inca shrines along the Pisac road." }
  - { name: South Valley, aka: [Valle Sur], at: [-13.6000, -71.7500], about: "Farming villages and quiet ruins on the way to Puno." }
hubs:
  - { name: Cusco Airport, aka: [Alejandro Velasco Astete International Airport], is: airport, code: CUZ, at: [-13.5380, -71.9437], by: taxi, minutes: 25, how: "Arrange a hotel pick-up or order by app, and pass the touts at the door." }
  - { name: Terminal Terrestre, is: coach, at: [-13.5338, -71.9660], by: taxi, minutes: 15, how: "Take a taxi to the centre; some coach firms use their own depots." }
  - { name: San Pedro station, is: station, at: [-13.5220, -71.9838], by: walk, minutes: 12, how: "Walk past the market and along Santa Clara to the main square." }
dishes:
  - { name: cuy al horno, for: meal, about: "Guinea pig roasted whole with huacatay, a feast-day dish." }
  - { name: lomo saltado, for: meal, about: "Beef or alpaca stir-fried with onion, tomato and chips." }
  - { name: chicharrón, for: meal, about: "Fried pork with giant maize kernels, onion and mint." }
  - { name: choclo con queso, for: snack, diets: [vegetarian, gluten-free], about: "A boiled cob of white maize with a slab of salty cheese." }
  - { name: chicha morada, for: drink, diets: [vegetarian, vegan], about: "A soft drink of purple maize, pineapple and cloves." }
sights:
  - { name: Sacsayhuamán, aka: [Saqsaywaman], is: ruins, area: Sacsayhuamán hills, at: [-13.5086, -71.9808], fame: 5, minutes: 105, tags: [history, architecture, views], setting: outdoor, price: 2, hours: "07:00-17:30", kids: great, effort: moderate,
      why: "Zigzag walls of hundred-tonne stones", about: "The Inca citadel above the town also has grazing llamas and natural rock slides." }
  - { name: Plaza de Armas, is: square, area: Historic centre, at: [-13.5167, -71.9788], fame: 5, minutes: 40, tags: [history, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "The centre of the Inca world", about: "Two great churches and wooden balconies surround a square that often has a parade." }
  - { name: Qorikancha, aka: [Coricancha, Temple of the Sun], is: temple, area: Historic centre, at: [-13.5201, -71.9753], fame: 5, minutes: 75, tags: [history, architecture, religion], setting: mixed, price: 1, hours: "Mo-Sa 09:00-17:30; Su 14:00-17:00",
      why: "The sun temple inside a friary", about: "Dominican cloisters enclose the finest Inca masonry, once sheathed in gold." }
  - { name: Cusco Cathedral, is: church, area: Historic centre, at: [-13.5163, -71.9779], fame: 4, minutes: 60, tags: [religion, art], setting: indoor, price: 2, hours: "10:00-18:00", kids: dull,
      why: "A Last Supper with guinea pig", about: "Three linked churches hold a silver altar and hundreds of Cusco School canvases." }
  - { name: San Pedro Market, aka: [Mercado Central de San Pedro], is: market, area: San Pedro, at: [-13.5213, -71.9826], fame: 4, minutes: 55, tags: [food, local-life, shopping], setting: indoor, price: 0, hours: "07:00-17:00", best: morning,
      why: "Juice stalls, soups and potatoes", about: "A 1920s iron hall with souvenirs at one end and cheap lunch counters at the other.", tip: "Keep phones and bags in front of you." }
  - { name: San Blas lanes, is: quarter, area: San Blas, at: [-13.5151, -71.9742], fame: 4, minutes: 70, tags: [art, shopping, local-life], setting: outdoor, price: 0, hours: "24/7", effort: moderate, daylight: true,
      why: "Blue doors and saint-makers' studios", about: "The craftsmen's quarter climbs from a small square with an adobe church." }
  - { name: Twelve-Angled Stone, aka: [Hatun Rumiyoc], is: landmark, area: Historic centre, at: [-13.5158, -71.9763], fame: 4, minutes: 15, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "A perfect fit without mortar", about: "One block in a palace wall that lines the alley to San Blas; touching is forbidden." }
  - { name: Museo Inka, is: museum, area: Historic centre, at: [-13.5155, -71.9783], fame: 3, minutes: 70, tags: [history], setting: indoor, price: 1, hours: "Mo-Fr 09:00-16:00; Sa 09:00-14:00",
      why: "Mummies and painted wooden cups", about: "The university's archaeology collection fills a colonial admiral's mansion." }
  - { name: Museum of Pre-Columbian Art, aka: [Museo de Arte Precolombino, MAP], is: gallery, area: Historic centre, at: [-13.5148, -71.9772], fame: 3, minutes: 65, tags: [art, history], setting: indoor, price: 1, hours: "09:00-21:00",
      why: "Moche and Nasca pots shown as art", about: "Some 400 pieces from Lima's Larco Museum, well lit and labelled in English." }
  - { name: Q'enqo, aka: [Qenko], is: ruins, area: Sacsayhuamán hills, at: [-13.5089, -71.9706], fame: 3, minutes: 30, tags: [history, religion], setting: outdoor, price: 1, hours: "07:00-17:30",
      why: "An altar cut inside a boulder", about: "A limestone outcrop carved with channels and passages, on the Boleto Turístico." }
  - { name: Tambomachay, is: ruins, area: Sacsayhuamán hills, at: [-13.4810, -71.9648], fame: 3, minutes: 40, tags: [history], setting: outdoor, price: 1, hours: "07:00-17:30",
      why: "Inca fountains that still run", about: "Spring water falls through terraces of fitted stone at nearly 3,800 metres." }
  - { name: Puka Pukara, is: ruins, area: Sacsayhuamán hills, at: [-13.4833, -71.9622], fame: 2, minutes: 25, tags: [history, views], setting: outdoor, price: 1, hours: "07:00-17:30",
      why: "A red checkpoint on the Inca road", about: "Low pinkish walls on a knoll with a long view down the valley." }
  - { name: San Cristóbal viewpoint, is: viewpoint, area: Historic centre, at: [-13.5135, -71.9802], fame: 3, minutes: 35, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate,
      why: "Red roofs from a church terrace", about: "A breathless ten-minute climb ends directly above the main square." }
  - { name: Cristo Blanco, is: viewpoint, area: Sacsayhuamán hills, at: [-13.5096, -71.9781], fame: 3, minutes: 20, tags: [views], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "The white Christ above the valley", about: "An eight-metre statue given by the city's Palestinian community in 1945." }
  - { name: Centre for Traditional Textiles, aka: [Centro de Textiles Tradicionales del Cusco], is: museum, area: Historic centre, at: [-13.5218, -71.9745], fame: 3, minutes: 40, tags: [art, shopping], setting: indoor, price: 0, hours: "Mo-Sa 09:00-18:00",
      why: "Village weavers at backstrap looms", about: "A non-profit shop with a small exhibition on spinning, dyes and patterns." }
  - { name: Church of La Compañía, aka: [Iglesia de la Compañía de Jesús], is: church, area: Historic centre, at: [-13.5175, -71.9781], fame: 3, minutes: 30, tags: [religion, architecture], setting: indoor, price: 1, hours: "09:00-11:00,13:00-17:00", kids: dull,
      why: "Built to outshine the cathedral", about: "The Jesuits' baroque church has a gilded cedar altarpiece 21 metres high." }
  - { name: La Merced, is: church, area: Historic centre, at: [-13.5184, -71.9799], fame: 2, minutes: 40, tags: [religion, art], setting: mixed, price: 1, hours: "Mo-Sa 09:00-12:00,14:00-17:00", kids: dull,
      why: "A carved cloister and gold monstrance", about: "A quiet monastery in which one friar painted every wall of his cell." }
  - { name: Machu Picchu Museum at Casa Concha, is: museum, area: Historic centre, at: [-13.5174, -71.9764], fame: 3, minutes: 60, tags: [history], setting: indoor, price: 1, hours: "Mo-Fr 09:00-16:00",
      why: "Bingham's finds, back from Yale", about: "Pottery, tools and expedition photographs that make sense of the site before you go." }
  - { name: ChocoMuseo workshop, is: activity, area: Historic centre, at: [-13.5175, -71.9806], fame: 2, minutes: 120, tags: [food], setting: indoor, price: 2, hours: "10:00-18:30", kids: great, book: advised,
      why: "Roast, grind and mould your own bar", about: "A bean-to-bar class above Plaza Regocijo, using cacao from the Quillabamba valley." }
  - { name: Planetarium Cusco, is: activity, area: Sacsayhuamán hills, at: [-13.5052, -71.9775], fame: 3, minutes: 100, tags: [science], setting: mixed, price: 2, hours: "18:00-19:40", book: required, kids: great,
      why: "The Incas' dark constellations", about: "A family runs this little dome and sets up telescopes on clear nights.", tip: "The booking includes a ride from a meeting point in the centre." }
  - { name: Centro Qosqo de Arte Nativo, is: show, area: Historic centre, at: [-13.5226, -71.9738], fame: 2, minutes: 75, tags: [music, local-life], setting: indoor, price: 1, hours: "18:30-20:00",
      why: "Andean dances with a live band", about: "A folk company founded in 1924 performs nightly for holders of the Boleto Turístico." }
  - { name: Museo del Pisco, is: nightlife, area: Historic centre, at: [-13.5176, -71.9760], fame: 3, minutes: 80, tags: [nightlife, food], setting: indoor, price: 2, hours: "13:00-24:00", best: evening, kids: no,
      why: "Pisco flights and live salsa", about: "A bar rather than a museum, where staff pour and explain the different grapes.", tip: "Alcohol hits harder at this height, so skip it on your first night." }
  - { name: Plaza Regocijo after dark, is: square, area: Historic centre, at: [-13.5171, -71.9802], fame: 2, minutes: 35, tags: [local-life], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Lamplit arcades and hot chocolate", about: "A smaller square with a fountain, under hillsides covered in lights." }
  - { name: Tipón, is: ruins, area: South Valley, at: [-13.5710, -71.7835], fame: 2, minutes: 75, tags: [history, architecture], setting: outdoor, price: 1, hours: "07:00-17:00", effort: moderate,
      why: "Twelve terraces of Inca waterworks", about: "A royal garden whose channels and spouts still carry water, and few tours come early." }
eateries:
  - { name: Cicciolina, area: Historic centre, at: [-13.5157, -71.9770], cuisine: [peruvian, mediterranean], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:00", book: advised, why: "Andean tapas and fresh pasta" }
  - { name: Chicha, area: Historic centre, at: [-13.5173, -71.9807], cuisine: [peruvian], price: 3, serves: [lunch, dinner], hours: "12:00-21:30", book: advised, why: "Gastón Acurio's take on Cusco dishes" }
  - { name: Pachapapa, area: San Blas, at: [-13.5154, -71.9741], cuisine: [peruvian], price: 2, serves: [lunch, dinner], hours: "12:00-22:00", why: "Guinea pig from a courtyard oven" }
  - { name: MAP Café, area: Historic centre, at: [-13.5147, -71.9773], cuisine: [peruvian], price: 4, serves: [lunch, dinner], hours: "12:00-15:00,18:00-21:30", book: advised, kids: dull, why: "A glass box in the museum patio" }
  - { name: Morena Peruvian Kitchen, area: Historic centre, at: [-13.5159, -71.9793], cuisine: [peruvian], price: 3, serves: [lunch, dinner], hours: "12:00-21:30", why: "Generous lomo saltado by the plaza" }
  - { name: Limo, area: Historic centre, at: [-13.5158, -71.9786], cuisine: [nikkei], price: 3, serves: [lunch, dinner], hours: "12:00-22:00", why: "Trout ceviche with a balcony view" }
  - { name: Inka Grill, area: Historic centre, at: [-13.5162, -71.9797], cuisine: [peruvian], price: 3, serves: [lunch, dinner], hours: "11:00-22:00", why: "Alpaca and ají de gallina in the arcade" }
  - { name: Green Point, area: San Blas, at: [-13.5158, -71.9735], cuisine: [vegan], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian, vegan, gluten-free], hours: "08:00-21:30", why: "Vegan Peruvian food in a garden" }
  - { name: Jack's Café, area: San Blas, at: [-13.5155, -71.9757], cuisine: [cafe], price: 1, serves: [breakfast, lunch], diets: [vegetarian], hours: "08:00-16:00", kids: great, why: "Huge breakfasts after a trek" }
  - { name: Quinta Eulalia, area: San Blas, at: [-13.5137, -71.9770], cuisine: [peruvian], price: 1, serves: [lunch], hours: "10:00-17:00", why: "Roast pork in a yard, since 1941" }
  - { name: La Cusqueñita, area: Historic centre, at: [-13.5222, -71.9718], cuisine: [peruvian], price: 2, serves: [lunch], hours: "11:30-18:00", kids: great, why: "A big picantería with dancers" }
  - { name: La Bodega 138, area: Historic centre, at: [-13.5164, -71.9764], cuisine: [pizza, italian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:30-22:00", kids: great, why: "Wood-fired pizza and quinoa soup" }
  - { name: Uchu, area: Historic centre, at: [-13.5154, -71.9769], cuisine: [steak, peruvian], price: 3, serves: [lunch, dinner], hours: "12:30-22:00", why: "Alpaca steak on a hot stone" }
  - { name: Kion, area: Historic centre, at: [-13.5164, -71.9771], cuisine: [chifa], price: 2, serves: [lunch, dinner], hours: "12:00-22:00", why: "Peru's own Cantonese cooking" }
  - { name: Café Ayllu, area: Historic centre, at: [-13.5191, -71.9790], cuisine: [cafe], price: 1, serves: [breakfast, snack], hours: "Mo-Sa 07:30-20:00", why: "Old Cusco's coffee and pastries" }
  - { name: San Pedro Market kitchens, area: San Pedro, at: [-13.5217, -71.9821], cuisine: [peruvian, street-food], price: 1, serves: [breakfast, lunch], hours: "07:00-15:30", why: "Chicken soup on a shared bench" }
dayTrips:
  - { name: Machu Picchu, at: [-13.1600, -72.5350], by: train, minutes: 240, how: "Book a PeruRail or Inca Rail bus-and-train ticket by Ollantaytambo, then the shuttle up. It takes four to five hours each way, so start before dawn; a night in Aguas Calientes is easier.", about: "The Inca estate on a ridge in the cloud forest.",
      sights: [
        { name: Machu Picchu citadel, aka: [Machu Picchu], is: ruins, at: [-13.1658, -72.5430], fame: 5, minutes: 180, tags: [history, architecture, views], setting: outdoor, price: 3, hours: "06:00-17:30", book: required, effort: moderate, why: "The city the Spanish never found", about: "Temples, houses and terraces are seen on fixed one-way circuits with timed entry.", tip: "Circuit 2 has both the classic view and the ruins. Bring the passport named on the ticket." },
        { name: Aguas Calientes craft market, is: market, at: [-13.1551, -72.5238], fame: 2, minutes: 25, tags: [shopping], setting: mixed, price: 0, hours: "08:00-19:00", why: "A browse before the train home", about: "A roofed maze of stalls lies between the shuttle stop and the station." } ],
      eateries: [ { name: Indio Feliz, at: [-13.1540, -72.5240], cuisine: [peruvian, french], price: 3, serves: [lunch, dinner], hours: "12:00-21:30", why: "Trout in a room papered with cards" } ] }
  - { name: Sacred Valley, at: [-13.3300, -72.0600], by: taxi, minutes: 75, around: taxi, how: "Hire a driver for the day or join a tour, and bring the Boleto Turístico.", about: "Inca towns and maize terraces along the Urubamba, 600 metres lower than Cusco.",
      sights: [
        { name: Ollantaytambo ruins, is: ruins, at: [-13.2572, -72.2657], fame: 5, minutes: 110, tags: [history, architecture], setting: outdoor, price: 2, hours: "07:00-17:00", effort: moderate, why: "Where the Incas beat the Spanish", about: "Steep terraces rise to an unfinished sun temple above a town that keeps its Inca plan." },
        { name: Pisac ruins, is: ruins, at: [-13.4070, -71.8435], fame: 4, minutes: 100, tags: [history, views], setting: outdoor, price: 2, hours: "07:00-16:30", effort: moderate, why: "Terraces curving round a mountain", about: "A ridge-top citadel faces a cliff riddled with tombs." },
        { name: Pisac Market, is: market, at: [-13.4208, -71.8505], fame: 3, minutes: 45, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "09:00-16:30", why: "Textiles, silver and hot empanadas", about: "Craft stalls open daily, and villagers bring produce on Sundays." } ],
      eateries: [ { name: El Albergue, at: [-13.2628, -72.2697], cuisine: [peruvian], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-21:00", why: "Farm cooking on the station platform" } ] }
  - { name: Maras and Moray, at: [-13.3330, -72.1560], by: taxi, minutes: 70, around: taxi, how: "Go by hired car or tour, as buses stop only at the main-road turning.", about: "A high plateau of barley fields facing snow peaks.",
      sights: [
        { name: Maras salt pans, aka: [Salineras de Maras], is: landmark, at: [-13.3035, -72.1545], fame: 4, minutes: 50, tags: [views, history], setting: outdoor, price: 1, hours: "08:00-17:00", why: "Thousands of pools down a ravine", about: "Families still harvest a salty spring by hand, watched from railed viewpoints." },
        { name: Moray, is: ruins, at: [-13.3298, -72.1960], fame: 4, minutes: 55, tags: [history, science], setting: outdoor, price: 2, hours: "07:00-17:00", why: "Terraces sunk in perfect rings", about: "The bowls may have been used to try crops at different temperatures." },
        { name: Chinchero, is: ruins, at: [-13.3908, -72.0478], fame: 3, minutes: 70, tags: [history, art], setting: outdoor, price: 2, hours: "08:00-17:00", effort: moderate, why: "A painted church on an Inca palace", about: "A weaving village with broad terraces, higher even than Cusco." } ] }
