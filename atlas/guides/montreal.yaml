name: Montreal
aka: [Montréal]
depth: short
country: CA
region: north-america
timeZone: America/Toronto
at: [45.5050, -73.5620]
categories: [city]
tagline: Iron staircases, bagels and festivals
expect: "French comes first in this island city, though nearly everyone will switch. The stone old town is for looking at and the Plateau is for living in. Summer is one long street festival interrupted by roadworks, and winter is very cold, with tunnels linking much of downtown."
highlights: [The blue vault of Notre-Dame, The lookout on Mount Royal, A hot bagel in Mile End]
bestMonths: [5, 6, 7, 8, 9, 10]
nights: [3, 4]
climate:
  highC: [-5, -3, 3, 11, 19, 24, 27, 26, 21, 13, 6, -1]
  lowC: [-14, -12, -6, 1, 8, 14, 17, 16, 11, 5, -2, -9]
  rainDays: [11, 9, 9, 10, 11, 10, 10, 9, 9, 10, 11, 11]
closingDays: Jan 1,Dec 25 off
transport: { mode: metro, kmh: 25, accessMinutes: 13, advice: "A zone A day pass covers the metro, buses and the airport bus. BIXI bicycles suit the Plateau.", links: [[Downtown, Mount Royal, walk, 30]] }
areas:
  - { name: Old Montreal, aka: [Vieux-Montréal], at: [45.5055, -73.5545], stay: true, about: "Grey stone streets by the port." }
  - { name: Downtown, at: [45.5020, -73.5730], stay: true, about: "Museums, campuses and big hotels." }
  - { name: Plateau and Mile End, at: [45.5240, -73.5930], stay: true, about: "Terraces and cafés up to Little Italy." }
  - { name: Mount Royal, at: [45.4990, -73.6000], about: "The wooded hill in the middle." }
  - { name: Olympic Park, at: [45.5590, -73.5550], about: "The 1976 site in the east." }
hubs:
  - { name: Montréal-Trudeau Airport, is: airport, code: YUL, at: [45.4577, -73.7500], by: bus, minutes: 55, how: "Bus 747 runs all night, and taxis charge a flat fare." }
  - { name: Central Station, is: station, at: [45.4998, -73.5665], by: walk, minutes: 12, how: "Passages connect it to Bonaventure metro." }
dishes:
  - { name: poutine, for: meal, about: "Chips, gravy and curds that squeak." }
  - { name: smoked meat, for: meal, about: "Peppery brisket on rye; order it medium." }
  - { name: a sesame bagel, for: snack, diets: [vegetarian], about: "Boiled in honey water and baked over wood." }
sights:
  - { name: Notre-Dame Basilica, is: church, area: Old Montreal, at: [45.5045, -73.5561], fame: 5, minutes: 50, tags: [architecture, religion], setting: indoor, price: 2, hours: "09:00-16:00; Su 12:30-16:00",
      why: "Gold stars on midnight blue", about: "Its windows tell the city's history in place of the Bible's." }
  - { name: Rue Saint-Paul, aka: [Old Montreal], is: quarter, area: Old Montreal, at: [45.5073, -73.5530], fame: 5, minutes: 75, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Fur traders' cobbles to a silver dome", about: "The oldest street passes Place Jacques-Cartier and Bonsecours Market." }
  - { name: Mount Royal lookout, aka: [Kondiaronk Belvedere], is: viewpoint, area: Mount Royal, at: [45.5038, -73.5872], fame: 5, minutes: 75, tags: [views, nature], setting: outdoor, price: 0, hours: "06:00-24:00", best: sunset, effort: moderate, everyDay: true,
      why: "Towers and river through the maples", about: "Olmsted designed the carriage road; the stairs from Peel Street are quicker." }
  - { name: Jean-Talon Market, is: market, area: Plateau and Mile End, at: [45.5363, -73.6150], fame: 4, minutes: 70, tags: [food], setting: mixed, price: 0, hours: "08:00-17:00", best: morning,
      why: "Raw-milk cheese and tins of syrup", about: "Walls go up round it for the winter." }
  - { name: Montreal Museum of Fine Arts, is: gallery, area: Downtown, at: [45.4986, -73.5794], fame: 4, minutes: 140, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00",
      why: "Riopelle and Inuit sculpture", about: "Five pavilions are joined under Sherbrooke Street." }
  - { name: Montreal Botanical Garden, is: garden, area: Olympic Park, at: [45.5570, -73.5565], fame: 4, minutes: 150, tags: [nature], setting: mixed, price: 2, hours: "Tu-Su 09:00-17:00", kids: great,
      why: "A Ming garden shipped from Shanghai", about: "The grounds cover 75 hectares and are skied in winter." }
  - { name: Biodôme, aka: [Montreal Biodome], is: zoo, area: Olympic Park, at: [45.5597, -73.5497], fame: 4, minutes: 110, tags: [animals], setting: indoor, price: 2, hours: "Tu-Su 09:00-17:00", kids: great, book: advised,
      why: "Lynx and penguins in a velodrome", about: "Five American habitats share the ribbed roof." }
  - { name: Pointe-à-Callière, is: museum, area: Old Montreal, at: [45.5026, -73.5542], fame: 4, minutes: 100, tags: [history], setting: indoor, price: 2, hours: "Tu-Fr 10:00-17:00; Sa,Su 11:00-17:00", kids: great,
      why: "Walk a sewer to the first fort", about: "The museum stands over the excavated birthplace of the city." }
  - { name: Saint Joseph's Oratory, is: church, area: Mount Royal, at: [45.4922, -73.6170], fame: 4, minutes: 65, tags: [religion, views], setting: indoor, price: 0, hours: "07:00-20:00", effort: moderate, everyDay: true,
      why: "Racks of discarded crutches", about: "Some pilgrims climb the steps on their knees." }
  - { name: Mile End, is: quarter, area: Plateau and Mile End, at: [45.5235, -73.6000], fame: 4, minutes: 75, tags: [local-life, food], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Two bagel ovens, one argument", about: "Hasidic families and musicians share its planted back lanes." }
  - { name: Old Port, aka: [Old Port of Montreal], is: park, area: Old Montreal, at: [45.5070, -73.5500], fame: 3, minutes: 55, tags: [views], setting: outdoor, price: 0, hours: "06:00-23:00", kids: great, everyDay: true,
      why: "Quays with a heated big wheel", about: "The stacked boxes of Habitat 67 are across the water." }
  - { name: Boulevard Saint-Laurent, aka: [The Main], is: nightlife, area: Plateau and Mile End, at: [45.5170, -73.5790], fame: 3, minutes: 80, tags: [nightlife, art], setting: mixed, price: 0, hours: "24/7", best: evening,
      why: "Bars under a giant Leonard Cohen", about: "New murals are added each June." }
eateries:
  - { name: Schwartz's, area: Plateau and Mile End, at: [45.5163, -73.5777], cuisine: [deli], price: 1, serves: [lunch, dinner], hours: "10:00-23:00",
      why: "Elbow-to-elbow brisket since 1928" }
  - { name: L'Express, area: Plateau and Mile End, at: [45.5197, -73.5735], cuisine: [french], price: 3, serves: [lunch, dinner], hours: "11:30-24:00", book: advised,
      why: "Steak frites and a jar of cornichons" }
  - { name: La Banquise, area: Plateau and Mile End, at: [45.5253, -73.5748], cuisine: [quebecois], price: 1, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "11:00-24:00", kids: great,
      why: "Thirty kinds of poutine" }
  - { name: Olive et Gourmando, area: Old Montreal, at: [45.5015, -73.5570], cuisine: [cafe], price: 2, serves: [breakfast, lunch], diets: [vegetarian], hours: "09:00-16:00",
      why: "Toasted sandwiches and house ricotta" }
  - { name: Stash Café, area: Old Montreal, at: [45.5030, -73.5555], cuisine: [polish], price: 2, serves: [lunch, dinner], hours: "12:00-22:00",
      why: "Pierogi on convent pews" }
