name: San Pedro de Atacama
aka: [Atacama, Atacama Desert]
depth: full
country: CL
region: latin-america
timeZone: America/Santiago
at: [-22.9110, -68.2003]
categories: [adventure, hidden-gems]
rhythm: nature
tagline: Salt, geysers and the clearest skies
expect: >-
  San Pedro is an adobe oasis of dirt streets and tour agencies at 2,400 metres, between a salt flat and a line of volcanoes.
  Days are fiercely sunny and nights cold. Save the trips above 4,000 metres for your third day onwards, and avoid the full moon if you want stars.
  Indigenous communities run most sites, with tickets sold online, and February storms can close roads.
highlights: [Dunes and salt ridges in the Valley of the Moon, El Tatio steaming at dawn, Floating in Laguna Piedra, The Milky Way through a telescope]
bestMonths: [3, 4, 5, 9, 10, 11]
nights: [4, 6]
climate:
  highC: [27, 27, 26, 24, 21, 19, 19, 21, 23, 25, 26, 27]
  lowC: [10, 10, 9, 6, 3, 1, 0, 1, 4, 6, 7, 9]
  rainDays: [2, 3, 1, 0, 0, 0, 0, 0, 0, 0, 0, 0]
closingDays: Jan 1,Dec 25 off
transport:
  mode: car
  kmh: 38
  accessMinutes: 8
  advice: >-
    The village is walked in ten minutes, and bicycles reach the nearest valleys. For the rest take minibus tours or hire a high-clearance car in Calama.
    San Pedro has the only fuel. Carry water and warm layers, and do not leave luggage in a car in Calama.
  links: [[The village, Puritama road, car, 40], [The village, Salt flat, car, 35], [The village, Toconao, car, 40]]
areas:
  - { name: The village, at: [-22.9110, -68.2003], stay: true, about: "Low mud walls, hostels and restaurants around Calle Caracoles." }
  - { name: Salt Range, aka: [Cordillera de la Sal], at: [-22.9200, -68.2500], about: "Folded ridges of clay, gypsum and salt just west of town." }
  - { name: Catarpe, aka: [Quitor], at: [-22.8800, -68.2120], about: "A red river valley to the north." }
  - { name: Salt flat, aka: [Salar de Atacama], at: [-23.0900, -68.2250], about: "The northern edge of the salar, dotted with lagoons." }
  - { name: Puritama road, at: [-22.7500, -68.0600], about: "Cactus canyons on the climb towards the geysers." }
  - { name: Toconao, at: [-23.1900, -68.0060], about: "An orchard village built of white volcanic stone." }
hubs:
  - { name: Calama Airport, aka: [El Loa Airport], is: airport, code: CJC, at: [-22.4982, -68.9036], by: bus, minutes: 90, how: "Shared transfer vans meet flights and drop at each hotel." }
  - { name: San Pedro bus terminal, is: coach, at: [-22.9125, -68.1940], by: walk, minutes: 12, how: "Walk west from Calle Tumisa to the square." }
dishes:
  - { name: patasca, for: meal, about: "An Andean stew of burst maize, potato and meat." }
  - { name: pastel de choclo, for: meal, about: "Beef, chicken and olives baked under sweetcorn purée." }
  - { name: empanadas de pino, for: snack, about: "Large baked pasties of beef, onion and egg." }
  - { name: chañar ice cream, for: snack, diets: [vegetarian], about: "Flavoured with the treacly fruit of a desert tree." }
  - { name: a rica-rica sour, for: drink, about: "A pisco sour with a minty highland herb." }
sights:
  - { name: Valley of the Moon, aka: [Valle de la Luna], is: nature, area: Salt Range, at: [-22.9345, -68.2265], fame: 5, minutes: 180, tags: [nature, views], setting: outdoor, price: 2, hours: "Tu-Su 09:00-17:30", best: afternoon, effort: moderate, book: required, kids: great,
      why: "A great dune among ridges of salt", about: "A gravel road links short climbs above the Amphitheatre and old mine workings.", tip: "Last entry is hours before closing, and cyclists are admitted only in the morning." }
  - { name: Stargazing tour, is: activity, area: The village, at: [-22.9118, -68.2010], fame: 5, minutes: 135, tags: [science, nature], setting: outdoor, price: 3, hours: "21:00-01:00; May-Aug 20:00-24:00", best: evening, book: required,
      why: "The Magellanic Clouds by naked eye", about: "Vans run from the village to private telescope fields in the dark.", tip: "Tours pause for several nights around the full moon." }
  - { name: Laguna Cejar, aka: [Laguna Piedra], is: nature, area: Salt flat, at: [-23.0600, -68.2135], fame: 4, minutes: 90, tags: [nature, wellness], setting: outdoor, price: 2, hours: "We-Mo 09:00-13:00,14:00-17:30", kids: great,
      why: "Float in cold, dense brine", about: "Bathing is allowed in neighbouring Laguna Piedra, with showers afterwards.", tip: "Sunscreen is banned in the water." }
  - { name: Laguna Chaxa, is: nature, area: Toconao, at: [-23.2870, -68.1760], fame: 4, minutes: 75, tags: [animals, nature], setting: outdoor, price: 2, hours: "08:30-17:00", book: required, best: morning, kids: great,
      why: "Three kinds of flamingo on the salar", about: "A path cut through jagged salt crust passes their shallow feeding pools." }
  - { name: Puritama Hot Springs, aka: [Termas de Puritama], is: spa, area: Puritama road, at: [-22.7195, -68.0440], fame: 4, minutes: 160, tags: [wellness, nature], setting: outdoor, price: 3, hours: "09:30-13:30,14:30-18:00", book: required, kids: great, effort: moderate,
      why: "Warm pools hidden in pampas grass", about: "A red boardwalk links eight basins at about 30°C on the floor of a canyon." }
  - { name: Likan-Antay viewpoint, aka: [Mirador de Kari, Piedra del Coyote], is: viewpoint, area: Salt Range, at: [-22.9130, -68.2560], fame: 4, minutes: 50, tags: [views], setting: outdoor, price: 1, hours: "Tu-Su 10:00-20:30; Apr-Aug Tu-Su 10:00-18:30", best: sunset,
      why: "The Andes turning violet at dusk", about: "A cliff edge off the Calama road overlooks the whole lunar valley." }
  - { name: Valley of Mars, aka: [Valle de la Muerte, Valle de Marte], is: nature, area: Salt Range, at: [-22.9010, -68.2180], fame: 3, minutes: 120, tags: [adventure, views], setting: outdoor, price: 1, hours: "09:00-17:00", effort: moderate,
      why: "Sandboarding under red pinnacles", about: "A winding gully leads to a dune over 100 metres high; hire boards in the village." }
  - { name: Pukará de Quitor, is: ruins, area: Catarpe, at: [-22.8915, -68.2140], fame: 3, minutes: 90, tags: [history, views], setting: outdoor, price: 1, hours: "Tu-Su 09:00-16:30", effort: moderate,
      why: "The fort that fell to Spain in 1540", about: "A path climbs beside twelfth-century terraces to a lookout over the oasis." }
  - { name: Devil's Throat, aka: [Garganta del Diablo, Quebrada de Chulacao], is: hike, area: Catarpe, at: [-22.8640, -68.2110], fame: 3, minutes: 130, tags: [adventure, nature], setting: outdoor, price: 1, hours: "08:30-17:00", best: morning, effort: moderate, kids: great,
      why: "A twisting slot to walk or cycle", about: "The dry gorge ducks under overhangs of salt-veined clay." }
  - { name: Church of San Pedro, aka: [Iglesia de San Pedro de Atacama], is: church, area: The village, at: [-22.9106, -68.2008], fame: 4, minutes: 20, tags: [architecture, religion], setting: indoor, price: 0, hours: "10:00-18:00",
      why: "Adobe walls and a cactus-wood roof", about: "Leather thongs hold the beams of one of Chile's oldest churches." }
  - { name: Calle Caracoles, is: quarter, area: The village, at: [-22.9118, -68.2000], fame: 4, minutes: 50, tags: [local-life, shopping], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "The dusty main street after the tours", about: "Courtyard fires are lit and musicians go from door to door." }
  - { name: San Pedro craft market, aka: [Feria Artesanal], is: market, area: The village, at: [-22.9099, -68.2000], fame: 3, minutes: 30, tags: [shopping], setting: mixed, price: 0, hours: "10:00-20:00", best: morning,
      why: "Alpaca layers for the cold dawns", about: "A cane-roofed passage off the square sells knitwear, coca sweets and herbs." }
  - { name: Plaza de San Pedro, is: square, area: The village, at: [-22.9108, -68.2001], fame: 3, minutes: 25, tags: [local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Shade under old pepper trees", about: "White arcades and sleeping dogs surround the coolest benches in town." }
  - { name: Pueblo de Artesanos, is: shop, area: The village, at: [-22.9135, -68.1945], fame: 2, minutes: 35, tags: [art, shopping], setting: mixed, price: 0, hours: "Mo-Sa 11:00-18:00",
      why: "Potters and weavers at work", about: "Workshops near the bus terminal sell things that were really made here." }
  - { name: Aldea de Tulor, aka: [Tulor], is: ruins, area: Salt Range, at: [-22.9700, -68.2370], fame: 2, minutes: 50, tags: [history], setting: outdoor, price: 1, hours: "Tu-Su 09:00-16:30",
      why: "A village buried for 2,000 years", about: "Rings of mud wall show through the sand beside two reconstructed huts." }
  - { name: Laguna Tebinquinche, is: nature, area: Salt flat, at: [-23.1300, -68.2450], fame: 3, minutes: 55, tags: [views, nature], setting: outdoor, price: 1, hours: "09:00-17:30", best: afternoon,
      why: "Volcanoes reflected in a white rim", about: "A shore path passes living microbial mats like the earliest life on Earth." }
  - { name: Ojos del Salar, is: nature, area: Salt flat, at: [-23.1200, -68.2310], fame: 2, minutes: 20, tags: [nature], setting: outdoor, price: 1, hours: "09:00-17:30",
      why: "Two round pools in the bare plain", about: "The sinkholes lie on either side of the track to Tebinquinche." }
  - { name: Guatín cactus canyon, aka: [Quebrada de Guatín], is: hike, area: Puritama road, at: [-22.7690, -68.0760], fame: 3, minutes: 100, tags: [nature], setting: outdoor, price: 1, hours: "09:00-17:00", effort: moderate,
      why: "Giant cacti along a warm stream", about: "A rocky path at 3,200 metres makes good practice for higher ground." }
  - { name: Toconao square, is: quarter, area: Toconao, at: [-23.1903, -68.0055], fame: 3, minutes: 35, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "A free-standing bell tower of 1750", about: "Workshops around the church sell stone miniatures and llama wool." }
  - { name: Jere Valley, aka: [Quebrada de Jere], is: nature, area: Toconao, at: [-23.1870, -67.9930], fame: 2, minutes: 70, tags: [nature, history], setting: outdoor, price: 1, hours: "Tu-Su 09:00-17:00",
      why: "Figs and quinces in a desert cleft", about: "Sweet water feeds orchards below old rock-cut storerooms." }
  - { name: ChelaCabur, is: nightlife, area: The village, at: [-22.9117, -68.2012], fame: 2, minutes: 60, tags: [nightlife], setting: indoor, price: 1, hours: "12:00-24:00", best: evening, kids: no,
      why: "Litre beers under football shirts", about: "The village's one real pub plays rock and serves no food." }
eateries:
  - { name: Adobe, area: The village, at: [-22.9117, -68.2011], cuisine: [chilean], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-23:00", why: "Andean bands round a courtyard fire" }
  - { name: La Casona, area: The village, at: [-22.9116, -68.2014], cuisine: [chilean, grill], price: 3, serves: [lunch, dinner], hours: "12:00-23:00", why: "Grills in a high-ceilinged old house" }
  - { name: La Estaka, area: The village, at: [-22.9118, -68.2005], cuisine: [chilean], price: 3, serves: [lunch, dinner], hours: "13:00-23:00", why: "Quinoa risotto and herb sours" }
  - { name: Las Delicias de Carmen, area: The village, at: [-22.9108, -68.2020], cuisine: [chilean], price: 2, serves: [lunch, dinner], hours: "12:00-21:30", kids: great, why: "Patasca and enormous home cooking" }
  - { name: La Picada del Indio, area: The village, at: [-22.9112, -68.2013], cuisine: [chilean], price: 1, serves: [lunch, dinner], hours: "12:00-22:30", why: "The set menu that the guides eat" }
  - { name: La Franchuteria, area: The village, at: [-22.9103, -68.1965], cuisine: [bakery], price: 1, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "07:30-19:00", why: "A Frenchman's baguettes in a garden" }
  - { name: Pizzería El Charrúa, area: The village, at: [-22.9114, -68.2014], cuisine: [pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:30", kids: great, why: "Thin, crisp pizza at a few tables" }
  - { name: Baltinache Restaurant, area: The village, at: [-22.9150, -68.2045], cuisine: [andean], price: 3, serves: [dinner], hours: "Tu-Su 19:00-22:00", book: required, kids: dull, why: "A short menu of native ingredients" }
  - { name: Estrella Negra, area: The village, at: [-22.9120, -68.1990], cuisine: [vegetarian], price: 1, serves: [lunch], diets: [vegetarian, vegan], hours: "12:30-18:00", why: "A cheap meat-free lunch" }
  - { name: Tierra Todo Natural, area: The village, at: [-22.9119, -68.2002], cuisine: [chilean, cafe], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "09:30-22:00", why: "Wholemeal empanadas and juices" }
  - { name: Heladería Babalú, area: The village, at: [-22.9116, -68.2018], cuisine: [ice-cream], price: 1, serves: [snack], diets: [vegetarian], hours: "11:00-20:00", kids: great, why: "Scoops of chañar and rica-rica" }
  - { name: Roots Café, area: The village, at: [-22.9123, -68.1997], cuisine: [cafe, pizza], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "08:30-21:30", why: "Coffee, eggs and reggae" }
  - { name: Barros, area: The village, at: [-22.9092, -68.2012], cuisine: [chilean], price: 2, serves: [lunch, dinner, drinks], hours: "13:00-24:00", why: "Sharing plates and folk bands" }
  - { name: Sol Inti, area: The village, at: [-22.9110, -68.2014], cuisine: [chilean], price: 1, serves: [lunch, dinner], hours: "12:00-22:30", why: "Big sandwiches on Tocopilla" }
  - { name: Ckunna, area: The village, at: [-22.9085, -68.2013], cuisine: [andean], price: 3, serves: [lunch, dinner], hours: "Tu-Su 12:30-15:30,19:00-22:30", why: "Highland dishes in the old school" }
  - { name: Los Carritos, area: The village, at: [-22.9080, -68.1985], cuisine: [chilean], price: 1, serves: [lunch], hours: "12:00-16:00", why: "Cazuela at huts by the football pitch" }
dayTrips:
  - { name: El Tatio, at: [-22.4200, -68.0300], by: bus, minutes: 100, how: "Tours collect at about 5, as the steam is tallest at sunrise. Dress for minus ten and 4,300 metres.", about: "A geyser field high on the Bolivian border.",
      sights: [
        { name: El Tatio geysers, is: nature, at: [-22.3350, -68.0130], fame: 5, minutes: 100, tags: [nature, science], setting: outdoor, price: 2, hours: "06:00-12:30", best: morning, why: "Eighty vents steaming in the frost", about: "Stone-edged paths cross the largest geyser field in the southern hemisphere.", tip: "The crust is thin and the water boiling, so never step over the markers." },
        { name: Putana wetland, is: nature, at: [-22.5250, -68.0420], fame: 2, minutes: 20, tags: [animals], setting: outdoor, price: 0, hours: "24/7", why: "Vicuñas and giant coots", about: "The road fords a marsh below a smoking volcano." },
        { name: Machuca, is: quarter, at: [-22.5975, -68.0635], fame: 3, minutes: 30, tags: [local-life, architecture], setting: outdoor, price: 0, hours: "08:00-15:00", why: "A thatched herders' hamlet", about: "Some twenty houses stand below a white chapel, and stalls fry goat's cheese empanadas." } ] }
  - { name: Altiplano lagoons, at: [-23.7500, -67.7900], by: car, minutes: 110, around: car, how: "Buy timed tickets online and check in at Socaire on Route 23, or take a full-day tour.", about: "Deep blue lakes and red rock above 4,000 metres; snow can close them in winter.",
      sights: [
        { name: Piedras Rojas, is: nature, at: [-23.9200, -67.7000], fame: 4, minutes: 80, tags: [views, nature], setting: outdoor, price: 2, hours: "09:00-16:00", book: required, effort: moderate, why: "Rust-red slabs by a milky lagoon", about: "A windy walk leads down to the Aguas Calientes salt flat." },
        { name: Miscanti and Miñiques lagoons, is: nature, at: [-23.7350, -67.7900], fame: 4, minutes: 65, tags: [views, animals], setting: outdoor, price: 2, hours: "09:00-16:00", book: required, why: "Twin lakes parted by a lava flow", about: "Golden grass and grazing vicuñas surround the marked viewpoints." },
        { name: Socaire, is: quarter, at: [-23.5915, -67.8900], fame: 2, minutes: 30, tags: [local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true, why: "Quinoa terraces and a stone chapel", about: "The last village on the road has simple lunch rooms." } ] }
  - { name: Río Grande basin, at: [-22.6700, -68.2300], by: car, minutes: 70, around: car, how: "Turn north off the Calama road; the last stretch fords a stream.", about: "Coloured hills and rock art at a gentler altitude.",
      sights: [
        { name: Rainbow Valley, aka: [Valle del Arcoíris], is: nature, at: [-22.6350, -68.2500], fame: 3, minutes: 90, tags: [nature, views], setting: outdoor, price: 1, hours: "08:30-17:00", why: "Green, violet and white hillsides", about: "An easy walk winds among mineral-stained outcrops of the Domeyko range." },
        { name: Yerbas Buenas petroglyphs, is: ruins, at: [-22.6900, -68.2400], fame: 3, minutes: 50, tags: [history, art], setting: outdoor, price: 1, hours: "09:00-16:30", why: "Llamas carved by caravan drivers", about: "Hundreds of figures cover the rocks at an old camping place." } ] }
