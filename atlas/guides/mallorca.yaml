name: Mallorca
aka: [Majorca, Palma, Palma de Mallorca, Majorque]
depth: full
country: ES
region: europe
timeZone: Europe/Madrid
at: [39.5705, 2.6480]
categories: [beach]
rhythm: beach
tagline: Pine coves under a limestone range
expect: >-
  Mallorca has a proper city in Palma, a mountain coast of stone villages and olive terraces, and coves on every side, few of them much over an hour away.
  The package resorts take up only a small part of it.
  In July and August the beach car parks are full by 10 and some mountain roads are restricted.
  Palma stays open all winter, while the coast largely shuts from November to March.
highlights: [Morning light through the cathedral's rose window, The wooden train to Sóller, A swim at Es Trenc, Stone lanes in Valldemossa and Deià]
bestMonths: [4, 5, 6, 9, 10]
nights: [5, 8]
climate:
  highC: [15, 16, 18, 20, 23, 27, 30, 30, 27, 24, 19, 16]
  lowC: [8, 8, 9, 12, 15, 19, 22, 22, 20, 16, 12, 9]
  rainDays: [6, 6, 5, 5, 4, 2, 1, 2, 5, 7, 7, 7]
closingDays: Jan 1,Dec 25 off
transport:
  mode: car
  kmh: 32
  accessMinutes: 10
  advice: >-
    Walk in Palma and hire a car for the coves and mountains, where roads are narrow and shared with cyclists.
    Red and yellow TIB coaches reach most towns from the station under Plaça d'Espanya, and are cheaper if you tap a bank card.
    Cameras fine cars that enter the residents' streets of the old town.
  links: [[Palma, Deià, car, 50], [Sóller, Deià, car, 30], [Sóller, Valldemossa, car, 45]]
areas:
  - { name: Palma, aka: [Old Town, Santa Catalina], at: [39.5705, 2.6480], stay: true, about: "The capital, with sandstone mansions, markets and the hub of every road and railway." }
  - { name: Bellver and Illetes, aka: [Cala Major, Gènova], at: [39.5520, 2.6050], stay: true, about: "Wooded slopes and small sandy coves just west of the port." }
  - { name: Playa de Palma, aka: [Can Pastilla, Portixol], at: [39.5350, 2.7200], about: "The flat shore east of the city, joined to it by a cycle path." }
  - { name: Valldemossa, at: [39.7105, 2.6225], about: "A monastery village at the near end of the Tramuntana range." }
  - { name: Deià, at: [39.7480, 2.6485], about: "An expensive writers' village between the Teix mountain and the sea." }
  - { name: Sóller, at: [39.7665, 2.7150], stay: true, about: "A valley of orange groves with a town, a tram and a round harbour." }
  - { name: South coast, aka: [Santanyí, Ses Salines], at: [39.3500, 3.0700], about: "Flat farmland and salt pans ending in the palest beaches." }
hubs:
  - { name: Palma de Mallorca Airport, aka: [Son Sant Joan], is: airport, code: PMI, at: [39.5475, 2.7310], by: bus, minutes: 30, how: "Bus A1 runs to Plaça d'Espanya about every 15 minutes." }
  - { name: Port of Palma, aka: [Estació Marítima], is: port, at: [39.5525, 2.6255], by: taxi, minutes: 15, how: "Mainland and Ibiza ferries dock about 4 km west of the cathedral." }
  - { name: Estació Intermodal, is: station, at: [39.5765, 2.6545], by: walk, minutes: 15, how: "Island trains and coaches leave from below Plaça d'Espanya." }
dishes:
  - { name: an ensaïmada, for: snack, about: "A coil of light pastry made with lard and dusted with sugar." }
  - { name: pa amb oli, for: meal, about: "Unsalted brown bread with tomato and oil, under cheese or ham." }
  - { name: sobrassada, for: snack, about: "Soft cured pork and paprika, spread on toast with honey." }
  - { name: tumbet, for: meal, diets: [vegetarian, vegan], about: "Layers of fried potato, aubergine and pepper in tomato sauce." }
  - { name: arròs brut, for: meal, about: "Soupy country rice with game, pork and sweet spices." }
  - { name: hierbas, for: drink, about: "A green aniseed and herb liqueur offered after meals." }
sights:
  - { name: Palma Cathedral, aka: [La Seu, Catedral de Mallorca], is: church, area: Palma, at: [39.5676, 2.6483], fame: 5, minutes: 75, tags: [architecture, religion, art], setting: indoor, price: 2, hours: "Mo-Fr 10:00-15:15; Apr-Oct Mo-Fr 10:00-17:15; Sa 10:00-14:15", best: morning, book: advised,
      why: "A Gothic giant on the sea wall", about: "A 44 m nave with a huge rose window, a canopy by Gaudí and a clay chapel by Miquel Barceló." }
  - { name: Valldemossa village, aka: [Valldemossa], is: quarter, area: Valldemossa, at: [39.7108, 2.6230], fame: 5, minutes: 75, tags: [architecture, views], setting: outdoor, price: 0, hours: "24/7", effort: moderate, daylight: true,
      why: "Stone lanes hung with flowerpots", about: "Nearly every door has a tile of the local saint, and the lower streets stay quiet." }
  - { name: Sóller Railway, aka: [Ferrocarril de Sóller, Tren de Sóller], is: ride, area: Palma, at: [39.5768, 2.6538], fame: 5, minutes: 240, tags: [views, history], setting: mixed, price: 3, hours: "Feb 10-Nov 10:30-14:30; Apr-Oct 10:50-14:50", kids: great, best: morning,
      why: "A wooden train through the mountains", about: "Carriages of 1912 take an hour each way through thirteen tunnels, leaving time for Sóller's square.", tip: "There are only a few departures a day, and none during winter maintenance." }
  - { name: Es Trenc, is: beach, area: South coast, at: [39.3440, 2.9855], fame: 4, minutes: 210, tags: [beach, nature], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Dunes, white sand and no hotels", about: "A long protected beach with shallow water, nudist stretches and salt pans behind.", tip: "Parking is charged and there is no natural shade." }
  - { name: Bellver Castle, aka: [Castell de Bellver], is: castle, area: Bellver and Illetes, at: [39.5638, 2.6193], fame: 4, minutes: 75, tags: [history, views], setting: mixed, price: 1, hours: "Tu-Sa 10:00-18:00; Su 10:00-15:00; May 1 off", kids: great, effort: moderate,
      why: "A round castle above the bay", about: "A fourteenth-century royal house, later a prison, with a circular arcaded court in a pine wood." }
  - { name: Palma old town, aka: [Casc Antic], is: quarter, area: Palma, at: [39.5695, 2.6503], fame: 4, minutes: 90, tags: [architecture, history, shopping], setting: outdoor, price: 0, hours: "24/7",
      why: "Courtyards glimpsed through iron gates", about: "Shaded streets of merchants' houses and convents spreading from the olive tree in Plaça de Cort." }
  - { name: Deià village, aka: [Deià], is: quarter, area: Deià, at: [39.7480, 2.6485], fame: 4, minutes: 60, tags: [views, architecture], setting: outdoor, price: 0, hours: "24/7", effort: moderate, daylight: true,
      why: "Ochre houses on a terraced knoll", about: "The climb ends at the churchyard where Robert Graves lies under a plain slab." }
  - { name: Port de Sóller, is: beach, area: Sóller, at: [39.7950, 2.6955], fame: 4, minutes: 120, tags: [beach, views], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A horseshoe bay with a vintage tram", about: "The one sheltered harbour on the mountain coast has two beaches and a promenade." }
  - { name: Mondragó Natural Park, aka: [Cala Mondragó, S'Amarador], is: beach, area: South coast, at: [39.3520, 3.1875], fame: 4, minutes: 180, tags: [beach, nature], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Twin coves joined by a shore path", about: "Calm, clear inlets among pines and junipers, ten minutes on foot from the car parks." }
  - { name: Valldemossa Charterhouse, aka: [Cartoixa de Valldemossa], is: museum, area: Valldemossa, at: [39.7093, 2.6225], fame: 3, minutes: 70, tags: [history, music], setting: indoor, price: 2, hours: "Mo-Sa 10:00-15:00",
      why: "Where Chopin spent a wretched winter", about: "Monks' cells with garden terraces, an old pharmacy and short piano recitals.", tip: "Cell 4, with the composer's piano, has a separate ticket." }
  - { name: Almudaina Palace, aka: [Royal Palace of La Almudaina], is: palace, area: Palma, at: [39.5679, 2.6472], fame: 3, minutes: 60, tags: [history, architecture], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00; Jan 6,May 1 off",
      why: "A Moorish fort turned royal seat", about: "Tapestried halls and Arab baths, still used by the king for summer receptions." }
  - { name: Fundació Miró Mallorca, aka: [Fundació Pilar i Joan Miró], is: gallery, area: Bellver and Illetes, at: [39.5550, 2.6098], fame: 3, minutes: 90, tags: [art], setting: indoor, price: 2, hours: "Tu-Sa 10:00-18:00; Su 10:00-15:00",
      why: "Miró's studios as he left them", about: "Easels in a workshop by Sert, and charcoal sketches on the walls of the farmhouse next door." }
  - { name: Mercat de l'Olivar, is: market, area: Palma, at: [39.5742, 2.6530], fame: 3, minutes: 50, tags: [food, local-life], setting: indoor, price: 0, hours: "Mo-Sa 07:00-14:30", best: morning,
      why: "Red prawns and hanging sobrassada", about: "Palma's main market hall, with oyster and tapas counters among the fish stalls." }
  - { name: Illetes Beach, aka: [Platja d'Illetes], is: beach, area: Bellver and Illetes, at: [39.5375, 2.5905], fame: 3, minutes: 150, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A clear cove on a city bus route", about: "A small sandy inlet, with Cala Comtessa a short walk on if it is full." }
  - { name: Es Baluard, is: gallery, area: Palma, at: [39.5703, 2.6410], fame: 3, minutes: 75, tags: [art, views], setting: indoor, price: 1, hours: "Tu-Sa 10:00-20:00; Su 10:00-15:00",
      why: "Modern art inside a bastion", about: "Concrete galleries set into the Renaissance walls, with a rooftop walk over the marina." }
  - { name: Sa Foradada viewpoint, aka: [Mirador de Sa Foradada], is: viewpoint, area: Deià, at: [39.7515, 2.6292], fame: 3, minutes: 45, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "The sun sinks past a pierced rock", about: "A terrace beside the Son Marroig estate, high above a hooked peninsula." }
  - { name: Fornalutx, is: quarter, area: Sóller, at: [39.7825, 2.7410], fame: 3, minutes: 60, tags: [architecture, views], setting: outdoor, price: 0, hours: "24/7", effort: moderate, daylight: true,
      why: "Stepped streets among the citrus", about: "A cobbled village beneath Puig Major, the island's highest peak." }
  - { name: Can Prunera, is: gallery, area: Sóller, at: [39.7672, 2.7178], fame: 2, minutes: 50, tags: [art, architecture], setting: indoor, price: 1, hours: "Tu-Su 10:30-18:00",
      why: "Art Nouveau paid for with fruit", about: "A returned emigrant's house with a spiral stair, original furniture and modern paintings." }
  - { name: Alfàbia Gardens, aka: [Jardins d'Alfàbia], is: garden, area: Sóller, at: [39.7175, 2.6920], fame: 2, minutes: 70, tags: [nature, history], setting: outdoor, price: 1, hours: "Mar-Oct 09:30-17:30",
      why: "Water jets under a long pergola", about: "A manor of Moorish origin at the mouth of the Sóller tunnel, shaded by palms and planes." }
  - { name: Palma Aquarium, is: aquarium, area: Playa de Palma, at: [39.5312, 2.7297], fame: 3, minutes: 150, tags: [animals], setting: indoor, price: 3, hours: "10:00-15:30; Apr-Oct 09:30-17:30", kids: great, everyDay: true,
      why: "A shark tank over eight metres deep", about: "Mediterranean and coral displays, with a play area in the garden." }
  - { name: Arab Baths, aka: [Banys Àrabs], is: ruins, area: Palma, at: [39.5665, 2.6520], fame: 2, minutes: 25, tags: [history], setting: mixed, price: 1, hours: "10:00-17:30",
      why: "A rare trace of Muslim Palma", about: "One domed room on twelve mismatched columns in a walled garden." }
  - { name: La Lonja bars, aka: [Sa Llotja], is: nightlife, area: Palma, at: [39.5688, 2.6447], fame: 3, minutes: 90, tags: [nightlife, music], setting: mixed, price: 2, hours: "19:00-01:00", best: evening, kids: "no", everyDay: true,
      why: "Cocktails by the Gothic exchange", about: "Terraces and cellar bars fill the old seamen's lanes behind the harbour." }
  - { name: Parc de la Mar, is: square, area: Palma, at: [39.5658, 2.6485], fame: 2, minutes: 40, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "The floodlit cathedral, reflected", about: "A promenade round a salt-water lake at the foot of the city walls." }
eateries:
  - { name: Ca'n Joan de s'Aigo, area: Palma, at: [39.5703, 2.6527], cuisine: [cafe, bakery], price: 1, serves: [breakfast, snack], hours: "08:00-21:00", kids: great, why: "Almond ice and chocolate since 1700" }
  - { name: Celler Sa Premsa, area: Palma, at: [39.5762, 2.6490], cuisine: [mallorcan], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 12:00-16:00,19:30-23:00", why: "Island staples among the wine vats" }
  - { name: Bar Bosch, area: Palma, at: [39.5716, 2.6470], cuisine: [cafe, tapas], price: 1, serves: [breakfast, lunch, dinner], hours: "08:00-23:00", why: "Hot llonguet rolls since 1936" }
  - { name: La Bóveda, area: Palma, at: [39.5686, 2.6450], cuisine: [tapas], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 13:00-16:00,19:30-23:30", why: "Classic tapas behind the exchange" }
  - { name: La Rosa Vermutería, area: Palma, at: [39.5724, 2.6503], cuisine: [tapas], price: 2, serves: [lunch, dinner], hours: "12:00-16:00,19:00-23:30", why: "Vermouth on tap and runny tortilla" }
  - { name: El Camino, area: Palma, at: [39.5710, 2.6478], cuisine: [tapas], price: 3, serves: [lunch, dinner], hours: "Tu-Sa 13:00-15:45,18:30-22:30", book: advised, kids: dull, why: "Stools at a long marble counter" }
  - { name: Marc Fosh, area: Palma, at: [39.5750, 2.6507], cuisine: [mediterranean], price: 4, serves: [lunch, dinner], diets: [vegetarian], hours: "We-Sa 13:00-15:00,19:30-22:00", book: required, kids: dull, why: "Set menus in a former convent" }
  - { name: Bon Lloc, area: Palma, at: [39.5708, 2.6455], cuisine: [vegetarian], price: 2, serves: [lunch], diets: [vegetarian, vegan], hours: "Mo-Sa 13:00-16:00", why: "The island's first meat-free kitchen" }
  - { name: Ca n'Eduardo, area: Palma, at: [39.5680, 2.6413], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "13:00-22:30", book: advised, why: "Rice and fish over the auction hall" }
  - { name: Mesón Ca'n Pedro, area: Bellver and Illetes, at: [39.5620, 2.5985], cuisine: [mallorcan, grill], price: 2, serves: [lunch, dinner], hours: "12:30-23:30", kids: great, why: "Snails and lamb up in Gènova" }
  - { name: Ca'n Molinas, area: Valldemossa, at: [39.7110, 2.6218], cuisine: [bakery], price: 1, serves: [breakfast, snack], hours: "08:30-19:00", why: "Potato buns baked since 1920" }
  - { name: Ca'n Costa, area: Valldemossa, at: [39.7225, 2.6075], cuisine: [mallorcan], price: 2, serves: [lunch], hours: "We-Mo 12:30-16:00", why: "Arròs brut in an old olive mill" }
  - { name: Ca's Patró March, area: Deià, at: [39.7605, 2.6413], cuisine: [seafood], price: 3, serves: [lunch], hours: "May-Oct 12:30-18:00", book: required, why: "A reed-roofed ledge over Cala Deià" }
  - { name: Sa Fàbrica de Gelats, area: Sóller, at: [39.7672, 2.7135], cuisine: [ice-cream], price: 1, serves: [snack], diets: [vegetarian], hours: "Mar-Oct 10:00-19:00", kids: great, why: "Ices made from the valley's oranges" }
  - { name: Ca n'Antuna, area: Sóller, at: [39.7822, 2.7428], cuisine: [mallorcan], price: 2, serves: [lunch], hours: "Tu-Su 12:30-16:00; Nov 15-Jan off", why: "Suckling pig on a Fornalutx terrace" }
  - { name: Casa Manolo, aka: [Bodega Barahona], area: South coast, at: [39.3385, 3.0535], cuisine: [seafood, tapas], price: 3, serves: [lunch, dinner], hours: "Tu-Su 12:30-16:00,19:30-22:30; Dec-Jan off", book: advised, why: "Whole squid cut up at the table" }
dayTrips:
  - name: Alcúdia and Formentor
    at: [39.8800, 3.1000]
    by: car
    minutes: 55
    around: car
    how: "Take the Ma-13 north. In summer the Formentor road is restricted by day, so use the bus from Port de Pollença."
    about: "A walled town, a shallow bay and the cliffs where the mountains meet the sea."
    sights:
      - { name: Alcúdia old town, aka: [Alcúdia], is: quarter, at: [39.8527, 3.1210], fame: 4, minutes: 80, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
          why: "A walk along medieval ramparts", about: "Restored streets inside fourteenth-century walls, with a market on Tuesdays and Sundays." }
      - { name: Mirador Es Colomer, aka: [Mirador de sa Creueta], is: viewpoint, at: [39.9290, 3.1105], fame: 4, minutes: 40, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", daylight: true,
          why: "A 200 m drop on the Formentor road", about: "A stepped path runs out along the cliff towards a sea stack." }
      - { name: Playa de Muro, is: beach, at: [39.7960, 3.1250], fame: 3, minutes: 120, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
          why: "Knee-deep for a long way out", about: "Fine sand between the bay and the reed beds of s'Albufera." }
  - name: Porto Cristo
    at: [39.5400, 3.3330]
    by: car
    minutes: 65
    around: car
    how: "Drive the Ma-15 through Manacor, or take a TIB coach from Palma."
    about: "An east-coast harbour above a maze of limestone caves."
    sights:
      - { name: Caves of Drach, aka: [Coves del Drac, Cuevas del Drach], is: nature, at: [39.5358, 3.3305], fame: 4, minutes: 80, tags: [nature, music], setting: indoor, price: 2, hours: "10:30-16:30", kids: great, book: advised, effort: moderate,
          why: "Musicians rowed across a buried lake", about: "A timed walk of 1.2 km under stalactites, ending with a short concert." }
      - { name: Cala Romàntica, aka: [S'Estany d'en Mas], is: beach, at: [39.5165, 3.3090], fame: 2, minutes: 120, tags: [beach], setting: outdoor, price: 0, hours: "24/7",
          why: "A deep wedge of sand between low cliffs", about: "An easy cove to park at, a few minutes south of the caves." }
  - name: Lluc and Sa Calobra
    at: [39.8300, 2.8500]
    by: car
    minutes: 80
    around: car
    how: "Go by way of Inca and reach the hairpins before the coaches, which start down late in the morning."
    about: "The high Tramuntana, with a pilgrims' monastery and a road that loops under itself."
    sights:
      - { name: Torrent de Pareis, aka: [Sa Calobra], is: nature, at: [39.8515, 2.8060], fame: 4, minutes: 120, tags: [nature, beach], setting: outdoor, price: 0, hours: "24/7",
          why: "A gorge that opens on to the sea", about: "Foot tunnels lead to a shingle gap between cliffs, which floods after heavy rain." }
      - { name: Lluc Sanctuary, aka: [Santuari de Lluc], is: church, at: [39.8222, 2.8845], fame: 3, minutes: 80, tags: [religion, history], setting: mixed, price: 1, hours: "10:00-17:00",
          why: "Home of the island's dark Madonna", about: "A mountain shrine with a choir school, a museum and a small botanic garden." }
