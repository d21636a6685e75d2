name: Bordeaux
aka: [Burdeos, Bordéus]
depth: short
country: FR
region: europe
timeZone: Europe/Paris
at: [44.8412, -0.5745]
categories: [city]
tagline: Pale stone quays and red wine
expect: "Bordeaux is an almost unbroken 18th-century town on a bend of the brown Garonne, paid for by wine and the Atlantic slave trade. It is flat and easy on foot or by tram. The vineyards lie well outside and mostly need appointments, and rain is possible in any month."
highlights: [Place de la Bourse in the water mirror, Oysters at the Capucins market, Claret by the glass]
bestMonths: [5, 6, 9, 10]
nights: [2, 3]
climate:
  highC: [11, 12, 16, 18, 22, 25, 27, 28, 24, 20, 14, 11]
  lowC: [4, 4, 6, 8, 11, 15, 16, 16, 13, 11, 7, 4]
  rainDays: [12, 10, 11, 11, 10, 8, 7, 7, 9, 11, 13, 12]
closingDays: Jan 1,May 1,Dec 25 off
transport: { mode: tram, kmh: 18, accessMinutes: 10, advice: "Trams, buses and river shuttles share one ticket, validated on board. Tram B runs along the quays to the Cité du Vin.", links: [[La Bastide, Old centre, walk, 25]] }
areas:
  - { name: Old centre, aka: [Saint-Pierre], at: [44.8400, -0.5730], stay: true, about: "Limestone streets and café squares behind the waterfront." }
  - { name: Chartrons and Bacalan, at: [44.8590, -0.5600], about: "The wine shippers' quarter and the old wet docks." }
  - { name: La Bastide, at: [44.8480, -0.5600], about: "The once industrial right bank." }
hubs:
  - { name: Bordeaux-Mérignac Airport, is: airport, code: BOD, at: [44.8305, -0.7025], by: tram, minutes: 50, how: "A tram runs from the terminal to the centre on an ordinary ticket." }
  - { name: Bordeaux Saint-Jean, is: station, at: [44.8259, -0.5565], by: tram, minutes: 20, how: "Trams C and D follow the river to Quinconces." }
dishes:
  - { name: canelés, for: snack, diets: [vegetarian], about: "Small rum custard cakes with a dark, ridged crust." }
  - { name: entrecôte à la bordelaise, for: meal, about: "Rib steak with red wine, shallots and marrow." }
  - { name: Arcachon oysters, for: meal, about: "Served with rye bread and sometimes a hot sausage." }
sights:
  - { name: Place de la Bourse, aka: [Miroir d'eau], is: square, area: Old centre, at: [44.8416, -0.5697], fame: 5, minutes: 35, tags: [architecture], setting: outdoor, price: 0, hours: "24/7", best: sunset, kids: great,
      why: "A royal square and its reflection", about: "A sheet of water on the quay alternates with mist, except in winter when it is drained." }
  - { name: Cité du Vin, is: museum, area: Chartrons and Bacalan, at: [44.8624, -0.5502], fame: 5, minutes: 160, tags: [food, architecture], setting: indoor, price: 2, hours: "10:00-18:00", book: advised,
      why: "The world's wine, ending with a glass", about: "Films and things to sniff fill a building shaped like a swirl in a decanter." }
  - { name: Bassins des Lumières, is: gallery, area: Chartrons and Bacalan, at: [44.8697, -0.5587], fame: 4, minutes: 90, tags: [art, history], setting: indoor, price: 2, hours: "10:00-18:00; Jan 5-Feb 10 off", kids: great,
      why: "Paintings projected in a U-boat pen", about: "Images cover the concrete and black water of the German submarine base." }
  - { name: Saint-Pierre quarter, aka: [Porte Cailhau, Place du Parlement], is: quarter, area: Old centre, at: [44.8398, -0.5705], fame: 4, minutes: 60, tags: [history, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Carved masks over every doorway", about: "Lanes named after trades lead to a turreted river gate of 1495." }
  - { name: Bordeaux Cathedral, aka: [Cathédrale Saint-André], is: church, area: Old centre, at: [44.8378, -0.5775], fame: 4, minutes: 30, tags: [religion, history], setting: indoor, price: 0, hours: "Tu-Sa 10:00-12:00,14:00-18:00; Su,Mo 15:00-18:00",
      why: "Where Eleanor of Aquitaine married", about: "The Gothic church stands apart from its bell tower because the ground is marshy." }
  - { name: Grand Théâtre, aka: [Place de la Comédie], is: square, area: Old centre, at: [44.8426, -0.5743], fame: 3, minutes: 20, tags: [architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Twelve columns topped with muses", about: "Victor Louis's opera house of 1780 faces the smartest shopping streets." }
  - { name: Marché des Capucins, is: market, area: Old centre, at: [44.8306, -0.5677], fame: 3, minutes: 50, tags: [food], setting: indoor, price: 0, hours: "Tu-Su 07:00-13:30", best: morning,
      why: "Shellfish and white wine at eleven", about: "The main covered market is fullest on weekend mornings." }
  - { name: Musée d'Aquitaine, is: museum, area: Old centre, at: [44.8355, -0.5750], fame: 3, minutes: 100, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 11:00-18:00",
      why: "How the port made its money", about: "The story runs from a Stone Age Venus to frank rooms on slavery." }
  - { name: Grosse Cloche, is: landmark, area: Old centre, at: [44.8354, -0.5714], fame: 3, minutes: 15, tags: [history], setting: outdoor, price: 0, hours: "24/7",
      why: "The bell that opened the harvest", about: "A twin-towered gate carries a gilded English leopard as its vane." }
  - { name: Museum of Fine Arts, aka: [Musée des Beaux-Arts de Bordeaux], is: gallery, area: Old centre, at: [44.8374, -0.5810], fame: 2, minutes: 70, tags: [art], setting: indoor, price: 1, hours: "We-Mo 11:00-18:00", kids: dull,
      why: "Delacroix and the local Redon", about: "Two wings flank the town hall garden." }
  - { name: Jardin Public, is: park, area: Old centre, at: [44.8485, -0.5775], fame: 3, minutes: 45, tags: [nature], setting: outdoor, price: 0, hours: "07:00-18:00", kids: great, everyDay: true,
      why: "Ducks, bridges and a carousel", about: "An English-style park beside the antique shops of Chartrons." }
  - { name: Darwin, aka: [Darwin Écosystème], is: quarter, area: La Bastide, at: [44.8492, -0.5600], fame: 2, minutes: 60, tags: [art, local-life], setting: mixed, price: 0, hours: "10:00-19:00",
      why: "Skaters and murals in old barracks", about: "An army depot now holds a bookshop, a bakery and a large canteen." }
  - { name: Le Bar à Vin, is: nightlife, area: Old centre, at: [44.8438, -0.5745], fame: 3, minutes: 60, tags: [food, nightlife], setting: indoor, price: 1, hours: "Mo-Sa 11:00-22:00", best: evening, kids: no,
      why: "The wine council's cheap glasses", about: "Sommeliers pour a changing regional list under stained glass." }
eateries:
  - { name: La Tupina, area: Old centre, at: [44.8330, -0.5622], cuisine: [french], price: 4, serves: [lunch, dinner], hours: "Tu-Su 12:00-14:00,19:00-22:30", book: advised,
      why: "Duck-fat chips from an open hearth" }
  - { name: L'Entrecôte, area: Old centre, at: [44.8433, -0.5742], cuisine: [steakhouse], price: 2, serves: [lunch, dinner], hours: "12:00-14:00,19:15-22:30",
      why: "One dish and a nightly queue" }
  - { name: Le Petit Commerce, area: Old centre, at: [44.8402, -0.5712], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "Tu-Sa 12:00-14:30,19:00-22:30",
      why: "Plainly grilled fish in Saint-Pierre" }
  - { name: Chez Jean-Mi, area: Old centre, at: [44.8305, -0.5680], cuisine: [seafood], price: 1, serves: [lunch], hours: "Tu-Su 08:00-14:00",
      why: "The market's oyster counter" }
  - { name: Magasin Général, area: La Bastide, at: [44.8493, -0.5603], cuisine: [cafe], price: 2, serves: [lunch, snack], diets: [vegetarian], hours: "09:00-18:00", kids: great,
      why: "Organic plates on salvaged sofas" }
