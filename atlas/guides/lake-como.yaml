name: Lake Como
aka: [Lago di Como, Como, Bellagio, Lario]
depth: short
country: IT
region: europe
timeZone: Europe/Rome
at: [45.9872, 9.2613]
categories: [adventure]
rhythm: nature
tagline: Villa gardens between ferry stops
expect: >-
  Steep mountains drop into a long forked lake, and the villages and gardens at its middle are a short ferry hop apart.
  Stay in Bellagio or Varenna, since Como town is an hour or more away by boat. Summer brings long ferry queues, and most villas and many hotels close from November to March.
highlights: [The terraces of Villa del Balbianello, Crossing the middle of the lake by ferry, Evening on Varenna's waterfront]
bestMonths: [4, 5, 6, 9, 10]
nights: [2, 4]
climate:
  highC: [7, 9, 14, 17, 22, 26, 29, 28, 23, 17, 12, 7]
  lowC: [0, 1, 4, 8, 12, 16, 18, 18, 14, 10, 5, 1]
  rainDays: [5, 5, 6, 10, 12, 10, 8, 9, 8, 9, 9, 6]
closingDays: Dec 25 off
transport:
  mode: taxi
  kmh: 28
  accessMinutes: 12
  advice: "Ferries link Bellagio, Varenna and the west shore all year; buy tickets at the pier and note the last sailing. Taxis are few and must be rung for, and shore buses fill up in summer."
  links: [[Bellagio, Varenna, ferry, 35], [Bellagio, Tremezzina, ferry, 45], [Varenna, Tremezzina, ferry, 55], [Bellagio, Como, ferry, 75], [Varenna, Como, ferry, 90], [Tremezzina, Como, bus, 70]]
areas:
  - { name: Bellagio, at: [45.9872, 9.2613], stay: true, about: "The village on the point where the lake divides, with the most boats." }
  - { name: Varenna, at: [46.0105, 9.2835], stay: true, about: "A smaller village on the east shore, with trains to Milan." }
  - { name: Tremezzina, aka: [Tremezzo, Lenno], at: [45.9800, 9.2180], about: "The sunny west shore, lined with villas." }
  - { name: Como, at: [45.8120, 9.0830], about: "A walled silk town at the south-west tip, open all year." }
hubs:
  - { name: Milan Malpensa Airport, is: airport, code: MXP, at: [45.6274, 8.7116], by: car, minutes: 100, how: "Drive by way of Como, or allow three hours by train through Milan to Varenna and the ferry." }
  - { name: Varenna-Esino station, is: station, at: [46.0150, 9.2862], by: ferry, minutes: 40, how: "Walk ten minutes down to the pier for the Bellagio boat." }
dishes:
  - { name: risotto with perch, for: meal, about: "Lake fillets fried in sage butter on plain rice." }
  - { name: missoltini, for: meal, about: "Sun-dried, pressed shad, grilled and served with polenta." }
  - { name: pizzoccheri, for: meal, diets: [vegetarian], about: "Buckwheat pasta with cabbage, potato and melted mountain cheese." }
sights:
  - { name: Bellagio lanes, aka: [Salita Serbelloni], is: quarter, area: Bellagio, at: [45.9875, 9.2612], fame: 5, minutes: 75, tags: [views, shopping], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "Cobbled stairs dropping to the water", about: "Stepped alleys of silk shops join the arcaded quay to the upper street." }
  - { name: Villa del Balbianello, is: garden, area: Tremezzina, at: [45.9652, 9.2026], fame: 5, minutes: 130, tags: [views, architecture, nature], setting: outdoor, price: 2, hours: "Mar 20-Oct Tu,Th-Su 10:00-18:00", effort: moderate, book: required,
      why: "Clipped terraces on a wooded point", about: "A cardinal's retreat, later an explorer's home and a set for Bond and Star Wars.", tip: "It is a hilly 25-minute walk from Lenno, or a short taxi-boat ride." }
  - { name: Varenna waterfront, is: quarter, area: Varenna, at: [46.0112, 9.2828], fame: 5, minutes: 60, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "A red walkway hung over the lake", about: "The path from the ferry leads round to a small harbour under red and ochre houses." }
  - { name: Villa Carlotta, is: garden, area: Tremezzina, at: [45.9862, 9.2310], fame: 4, minutes: 110, tags: [nature, art], setting: mixed, price: 2, hours: "Mar 25-Oct 10:00-18:00", effort: moderate,
      why: "Banks of azaleas and Canova marbles", about: "A white villa with a botanical garden that peaks in April and May." }
  - { name: Villa Melzi gardens, is: garden, area: Bellagio, at: [45.9805, 9.2550], fame: 4, minutes: 70, tags: [nature, views], setting: outdoor, price: 2, hours: "Apr-Oct 10:00-18:00",
      why: "Level lawns right on the shore", about: "An English-style park with a plane-tree walk and a Moorish pavilion." }
  - { name: Villa Monastero, is: garden, area: Varenna, at: [46.0082, 9.2868], fame: 4, minutes: 75, tags: [nature, views], setting: outdoor, price: 2, hours: "Mar-Oct 10:00-17:00",
      why: "A ribbon of citrus and statues", about: "The narrow garden of a former convent runs far along the water's edge." }
  - { name: Como Cathedral, aka: [Duomo di Como], is: church, area: Como, at: [45.8117, 9.0835], fame: 4, minutes: 40, tags: [architecture, religion], setting: indoor, price: 0, hours: "Mo-Sa 10:45-16:30; Su 13:00-16:30",
      why: "Two pagan Plinys guard the door", about: "Gothic at the front and baroque at the dome, with Renaissance tapestries between." }
  - { name: Brunate funicular, is: ride, area: Como, at: [45.8177, 9.0828], fame: 4, minutes: 100, tags: [views], setting: mixed, price: 1, hours: "08:00-22:00", kids: great, daylight: true,
      why: "Seven minutes to a view of the Alps", about: "A line of 1894 climbs 500 metres from the lakefront to a village of villas." }
  - { name: Vezio Castle, aka: [Castello di Vezio], is: castle, area: Varenna, at: [46.0104, 9.2872], fame: 3, minutes: 90, tags: [views, history], setting: outdoor, price: 1, hours: "Mar 15-Oct 10:00-17:00", kids: great, effort: hard,
      why: "Plaster ghosts on a watchtower hill", about: "A steep cobbled path leads to a medieval tower among olive trees." }
  - { name: Punta Spartivento, is: viewpoint, area: Bellagio, at: [45.9913, 9.2651], fame: 3, minutes: 30, tags: [views], setting: outdoor, price: 0, hours: "24/7", daylight: true, best: sunset,
      why: "Where the three arms of the lake meet", about: "A small public garden and jetty at the tip of the promontory." }
  - { name: Como old town, is: quarter, area: Como, at: [45.8093, 9.0842], fame: 3, minutes: 60, tags: [history, shopping], setting: outdoor, price: 0, hours: "24/7",
      why: "Flat, walled and busy in winter too", about: "A Roman street grid with timbered houses on Piazza San Fedele." }
  - { name: Silk Museum, aka: [Museo della Seta], is: museum, area: Como, at: [45.8010, 9.0905], fame: 2, minutes: 60, tags: [history, science], setting: indoor, price: 2, hours: "Tu-Su 14:00-18:00",
      why: "Looms and dye vats of the silk trade", about: "Factory machines show each step from cocoon to printed scarf." }
eateries:
  - { name: Trattoria San Giacomo, area: Bellagio, at: [45.9874, 9.2617], cuisine: [italian], price: 2, serves: [lunch, dinner], hours: "Mar-Oct We-Mo 12:00-14:30,19:00-21:30", why: "Lake fish at the top of the steps" }
  - { name: Ristorante La Punta, area: Bellagio, at: [45.9908, 9.2650], cuisine: [italian], price: 3, serves: [lunch, dinner], hours: "Mar 15-Oct 12:00-14:30,19:00-21:30", book: advised, why: "Perch risotto facing the mountains" }
  - { name: La Grotta, area: Bellagio, at: [45.9866, 9.2618], cuisine: [pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Tu-Su 12:00-14:30,19:00-21:30", kids: great, why: "Wood-oven pizza at village prices" }
  - { name: Bar Il Molo, area: Varenna, at: [46.0103, 9.2827], cuisine: [cafe, italian], price: 2, serves: [lunch, snack, drinks], hours: "Mar-Oct 10:00-22:00", why: "Light plates on a deck over the water" }
  - { name: Osteria del Gallo, area: Como, at: [45.8106, 9.0815], cuisine: [italian], price: 2, serves: [lunch], hours: "Tu-Sa 12:30-15:00", why: "A short daily menu in a family wine shop" }
