name: Tangier
aka: [Tanger, Tangiers]
depth: short
country: MA
region: africa
timeZone: Africa/Casablanca
at: [35.7845, -5.8125]
categories: [city]
tagline: Mint tea with a view of Spain
expect: "Once an international zone of spies and writers, Tangier has been whitewashed and given a marina and a fast train. The medina is small and steep, and sitting in cafés is the main activity. A fierce east wind can blow for days, and would-be guides meet the ferries."
highlights: [The lanes of the Kasbah, The terraces of Café Hafa, Where two seas meet at Cap Spartel]
bestMonths: [4, 5, 6, 9, 10]
nights: [2, 3]
climate:
  highC: [16, 17, 19, 20, 23, 26, 29, 29, 27, 24, 20, 17]
  lowC: [8, 9, 10, 12, 14, 17, 19, 20, 18, 16, 12, 10]
  rainDays: [8, 8, 7, 7, 4, 1, 0, 0, 3, 7, 9, 9]
transport: { mode: taxi, kmh: 24, accessMinutes: 8, advice: "Turquoise petits taxis are metered in town. Hire a grand taxi with waiting time for the cape and caves." }
areas:
  - { name: Medina, aka: [Kasbah], at: [35.7865, -5.8115], stay: true, about: "The walled hill above the port." }
  - { name: New town, at: [35.7800, -5.8100], stay: true, about: "Boulevards of the international years." }
  - { name: Marshan, at: [35.7910, -5.8210], about: "A clifftop of faded villas." }
  - { name: Rmilat, at: [35.7900, -5.8630], about: "Palaces and woods on the Old Mountain." }
  - { name: Cap Spartel, at: [35.7760, -5.9310], about: "The Atlantic corner of Africa." }
hubs:
  - { name: Ibn Battouta Airport, is: airport, code: TNG, at: [35.7260, -5.9130], by: taxi, minutes: 25, how: "Fares are listed on a board outside." }
  - { name: Tanger Ville station, is: station, at: [35.7715, -5.7860], by: taxi, minutes: 12, how: "Al Boraq trains arrive at the far end of the bay." }
  - { name: Tanger Ville port, is: port, at: [35.7885, -5.8030], by: walk, minutes: 18, how: "Tarifa boats dock here; those from Algeciras use Tanger Med, an hour away." }
dishes:
  - { name: caliente, for: snack, diets: [vegetarian], about: "Hot chickpea flan sold by the slice." }
  - { name: tagra, for: meal, about: "Anchovies baked in an oval clay dish." }
  - { name: mint tea, for: drink, diets: [vegetarian, vegan], about: "Served here in a tall glass stuffed with leaves." }
sights:
  - { name: The Kasbah, is: quarter, area: Medina, at: [35.7888, -5.8130], fame: 5, minutes: 60, tags: [history, views], setting: outdoor, price: 0, hours: "24/7", daylight: true, effort: moderate,
      why: "The doorways Matisse painted", about: "A gap in the sea wall opens onto the strait." }
  - { name: Petit Socco, is: square, area: Medina, at: [35.7853, -5.8105], fame: 5, minutes: 45, tags: [local-life, history], setting: outdoor, price: 0, hours: "24/7",
      why: "Sit where Burroughs sat", about: "The tiny square was the zone's exchange for money and vice." }
  - { name: Kasbah Museum, aka: [Dar al-Makhzen], is: museum, area: Medina, at: [35.7884, -5.8127], fame: 4, minutes: 60, tags: [history], setting: indoor, price: 1, hours: "We-Mo 10:00-18:00",
      why: "A Venus mosaic in the sultan's palace", about: "There is a walled garden at the back." }
  - { name: American Legation, is: museum, area: Medina, at: [35.7839, -5.8107], fame: 4, minutes: 55, tags: [history, art], setting: indoor, price: 1, hours: "Mo-Fr 10:00-17:00; Sa 10:00-15:00",
      why: "A gift to the United States in 1821", about: "One wing is devoted to Paul Bowles." }
  - { name: Caves of Hercules, is: nature, area: Cap Spartel, at: [35.7600, -5.9392], fame: 4, minutes: 35, tags: [nature], setting: indoor, price: 1, hours: "09:30-17:00", kids: great,
      why: "A sea window shaped like Africa", about: "Millstone cutters left the scalloped walls." }
  - { name: Cap Spartel lighthouse, aka: [Cape Spartel], is: viewpoint, area: Cap Spartel, at: [35.7915, -5.9235], fame: 4, minutes: 45, tags: [views], setting: outdoor, price: 1, hours: "10:00-18:00",
      why: "Ships lining up for the strait", about: "The square tower has been lit since 1864." }
  - { name: Grand Socco, is: square, area: Medina, at: [35.7840, -5.8130], fame: 4, minutes: 35, tags: [local-life], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Watch it from the Cinéma Rif's terrace", about: "Old and new towns meet round its fountain." }
  - { name: Central food market, is: market, area: Medina, at: [35.7840, -5.8118], fame: 3, minutes: 35, tags: [food], setting: indoor, price: 0, hours: "08:30-14:00", best: morning,
      why: "Swordfish and palm-wrapped cheese", about: "Hill women in pompom hats sell outside on Thursdays and Sundays." }
  - { name: St Andrew's Church, is: church, area: New town, at: [35.7835, -5.8150], fame: 3, minutes: 25, tags: [religion, history], setting: mixed, price: 0, hours: "Mo-Sa 10:00-12:30,14:30-16:00",
      why: "The Lord's Prayer carved in Arabic", about: "Eccentric Britons fill the churchyard." }
  - { name: Phoenician tombs, is: viewpoint, area: Marshan, at: [35.7910, -5.8200], fame: 3, minutes: 25, tags: [views], setting: outdoor, price: 0, daylight: true, hours: "24/7", best: sunset,
      why: "Everyone sits and stares at Europe", about: "The graves are open troughs cut in the clifftop." }
  - { name: Perdicaris Park, is: park, area: Rmilat, at: [35.7900, -5.8630], fame: 3, minutes: 80, tags: [nature], setting: outdoor, price: 0, hours: "08:00-18:00", kids: great, effort: moderate,
      why: "Pine paths high above the sea", about: "Its owner was kidnapped by a brigand in 1904." }
  - { name: Tangier Beach, is: beach, area: New town, at: [35.7780, -5.7980], fame: 2, minutes: 55, tags: [beach], setting: outdoor, price: 0, hours: "24/7",
      why: "A broad bay, best for walking", about: "The promenade starts at the marina." }
eateries:
  - { name: Saveur de Poisson, area: New town, at: [35.7820, -5.8120], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "Sa-Th 13:00-16:00,19:00-22:00",
      why: "One fixed fish feast, wooden spoons" }
  - { name: Café Hafa, area: Marshan, at: [35.7915, -5.8218], cuisine: [cafe], price: 1, serves: [snack], hours: "10:00-21:00",
      why: "Tea on cliff ledges since 1921" }
  - { name: El Morocco Club, area: Medina, at: [35.7887, -5.8145], cuisine: [moroccan, french], price: 4, serves: [dinner], hours: "Tu-Su 19:30-23:00", book: advised,
      why: "Dinner over a piano bar" }
  - { name: Restaurant Bachir, area: New town, at: [35.7785, -5.8090], cuisine: [moroccan], price: 1, serves: [lunch, dinner], diets: [halal], hours: "12:00-23:00",
      why: "Soup and brochettes with office workers" }
