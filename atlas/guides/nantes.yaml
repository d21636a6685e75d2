name: Nantes
aka: [Naoned]
depth: short
country: FR
region: europe
timeZone: Europe/Paris
at: [47.2145, -1.5560]
categories: [city]
tagline: Dukes, shipyards and a walking elephant
expect: "Jules Verne's home town answered the loss of its shipyards with giant machines and public art, linked by a green line painted on the pavement. It suits families and deals openly with its past as France's chief slaving port. Showers are frequent, and the machines rest from early January to mid-February."
highlights: [Being sprayed by the Grand Éléphant, The castle ramparts, Galettes and muscadet]
bestMonths: [5, 6, 7, 8, 9]
nights: [2, 3]
climate:
  highC: [9, 11, 14, 16, 20, 23, 25, 25, 22, 18, 13, 10]
  lowC: [3, 3, 5, 7, 10, 13, 14, 14, 12, 10, 6, 4]
  rainDays: [13, 10, 10, 10, 9, 7, 7, 7, 8, 11, 13, 13]
closingDays: Jan 1,May 1,Dec 25 off
transport: { mode: tram, kmh: 18, accessMinutes: 10, advice: "Trams, buses and the Navibus river boats share a ticket, and have been free at weekends in recent years.", links: [[Trentemoult, Centre, ferry, 35], [Trentemoult, Île de Nantes, ferry, 35], [Trentemoult, Chantenay, ferry, 25], [Chantenay, Île de Nantes, walk, 25]] }
areas:
  - { name: Centre, aka: [Bouffay, Graslin], at: [47.2150, -1.5550], stay: true, about: "Medieval lanes by the castle and shipowners' squares to the west." }
  - { name: Île de Nantes, at: [47.2050, -1.5660], about: "The former shipyards between two arms of the Loire." }
  - { name: Chantenay, at: [47.2010, -1.5800], about: "A granite bluff downstream." }
  - { name: Trentemoult, at: [47.1950, -1.5810], about: "A fishermen's village on the south bank." }
hubs:
  - { name: Nantes Atlantique Airport, is: airport, code: NTE, at: [47.1575, -1.6005], by: bus, minutes: 35, how: "The shuttle bus takes about 20 minutes to the centre and station." }
  - { name: Nantes station, is: station, at: [47.2173, -1.5420], by: tram, minutes: 12, how: "Tram 1 stops at the north exit." }
dishes:
  - { name: pike-perch in beurre blanc, for: meal, about: "River fish with the shallot butter sauce invented nearby." }
  - { name: gâteau nantais, for: snack, diets: [vegetarian], about: "A damp almond cake iced with rum." }
  - { name: muscadet, for: drink, about: "The dry local white, made for oysters." }
sights:
  - { name: Les Machines de l'île, aka: [Machines of the Isle of Nantes, Grand Éléphant], is: theme-park, area: Île de Nantes, at: [47.2064, -1.5643], fame: 5, minutes: 120, tags: [art, science], setting: mixed, price: 2, hours: "Tu-Su 14:00-17:00; Apr-Oct Tu-Su 10:00-17:00; Jan 4-Feb 13 off", kids: great, book: advised,
      why: "A twelve-metre mechanical elephant", about: "Operators also bring a heron and a spider to life in the gallery, and rides are ticketed separately." }
  - { name: Castle of the Dukes of Brittany, aka: [Château des ducs de Bretagne], is: castle, area: Centre, at: [47.2161, -1.5500], fame: 5, minutes: 130, tags: [history], setting: mixed, price: 1, hours: "Tu-Su 10:00-18:00; Jul-Aug 10:00-19:00",
      why: "Brittany's last ducal stronghold", about: "The wall walk is free, and the white palace inside holds the city's history museum." }
  - { name: Passage Pommeraye, is: landmark, area: Centre, at: [47.2133, -1.5598], fame: 4, minutes: 20, tags: [architecture, shopping], setting: indoor, price: 0, hours: "09:00-20:00",
      why: "An arcade on three levels", about: "Statues line a wood and iron staircase of 1843." }
  - { name: Jardin des Plantes, is: garden, area: Centre, at: [47.2190, -1.5428], fame: 4, minutes: 60, tags: [nature], setting: outdoor, price: 0, hours: "08:30-17:30; Apr-Oct 15 08:30-20:00", kids: great, everyDay: true,
      why: "Camellias, goats and comic topiary", about: "The botanical garden starts across the road from the station." }
  - { name: Nantes Museum of Arts, aka: [Musée d'arts de Nantes], is: gallery, area: Centre, at: [47.2194, -1.5472], fame: 3, minutes: 100, tags: [art], setting: indoor, price: 1, hours: "We-Mo 11:00-18:00",
      why: "Three paintings by Georges de La Tour", about: "A beaux-arts palace and a marble cube cover eight centuries." }
  - { name: Nantes Cathedral, is: church, area: Centre, at: [47.2183, -1.5508], fame: 3, minutes: 25, tags: [religion], setting: indoor, price: 0, hours: "Mo-Sa 10:00-18:00; Su 14:00-18:00",
      why: "A white nave higher than Notre-Dame's", about: "It reopened in 2025 after a fire, and repairs to the front continue." }
  - { name: Memorial to the Abolition of Slavery, is: landmark, area: Centre, at: [47.2095, -1.5645], fame: 3, minutes: 30, tags: [history], setting: mixed, price: 0, hours: "09:00-18:00",
      why: "A passage like a ship's hold", about: "Glass plaques in the quay name each slaving voyage that left from here." }
  - { name: Marine Worlds Carousel, aka: [Carrousel des Mondes Marins], is: ride, area: Île de Nantes, at: [47.2057, -1.5680], fame: 3, minutes: 45, tags: [art], setting: mixed, price: 2, hours: "Sa,Su 14:00-17:00; Apr-Oct Tu-Su 14:00-18:00; Jan 4-Feb 13 off", kids: great,
      why: "Ride a squid on a three-tier roundabout", about: "Levers let riders move the fins and jaws." }
  - { name: Trentemoult lanes, is: quarter, area: Trentemoult, at: [47.1950, -1.5810], fame: 3, minutes: 55, tags: [local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "A maze of brightly painted cottages", about: "Cape Horn captains retired here, ten minutes by boat from town." }
  - { name: Jules Verne Museum, is: museum, area: Chantenay, at: [47.2017, -1.5775], fame: 2, minutes: 50, tags: [history], setting: indoor, price: 1, hours: "We-Mo 14:00-18:00",
      why: "First editions above the river", about: "A small house of models and posters overlooks the port that set him dreaming." }
  - { name: Jardin Extraordinaire, is: garden, area: Chantenay, at: [47.1998, -1.5820], fame: 2, minutes: 35, tags: [nature], setting: outdoor, price: 0, hours: "08:30-17:30",
      why: "A waterfall in a quarry", about: "Tree ferns and bananas thrive against the sun-warmed rock." }
  - { name: Hangar à Bananes, aka: [Buren's Rings], is: nightlife, area: Île de Nantes, at: [47.2010, -1.5730], fame: 2, minutes: 70, tags: [nightlife, art], setting: mixed, price: 0, hours: "16:00-01:00", best: evening,
      why: "Eighteen glowing rings on the quay", about: "A ripening shed has been divided into bars." }
eateries:
  - { name: La Cigale, area: Centre, at: [47.2128, -1.5620], cuisine: [french, seafood], price: 3, serves: [breakfast, lunch, dinner], hours: "08:00-23:30", book: advised,
      why: "Oysters amid the tiles of 1895" }
  - { name: Heb Ken, area: Centre, at: [47.2143, -1.5595], cuisine: [creperie], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "Tu-Sa 12:00-14:30,19:00-22:00", kids: great,
      why: "Buckwheat galettes since 1976" }
  - { name: Le Lieu Unique, area: Centre, at: [47.2153, -1.5457], cuisine: [bar], price: 1, serves: [drinks, snack], hours: "Tu-Sa 12:00-23:00",
      why: "A canal-side bar in the LU biscuit works" }
  - { name: La Civelle, area: Trentemoult, at: [47.1955, -1.5825], cuisine: [french], price: 2, serves: [lunch, dinner], hours: "12:00-14:00,19:30-22:00",
      why: "Fish on a terrace over the Loire" }
