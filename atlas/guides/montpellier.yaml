name: Montpellier
aka: [Montpelhièr]
depth: short
country: FR
region: europe
timeZone: Europe/Paris
at: [43.6095, 3.8785]
categories: [city]
tagline: Student squares near the sea
expect: "Montpellier has taught medicine for eight centuries, and students still set the pace in its car-free old town. There are few big monuments; the pleasure is in small squares and bold new buildings. The beach is ten kilometres off, summers are very hot and autumn brings sudden downpours."
highlights: [Courbet and Soulages at the Fabre, Sunset on the Peyrou terrace, A glass of Pic Saint-Loup in a small square]
bestMonths: [4, 5, 6, 9, 10]
nights: [2, 3]
climate:
  highC: [12, 13, 16, 19, 22, 27, 30, 29, 25, 21, 16, 13]
  lowC: [3, 4, 6, 9, 13, 17, 19, 19, 15, 12, 7, 4]
  rainDays: [6, 4, 5, 6, 5, 4, 2, 4, 5, 6, 7, 5]
closingDays: Jan 1,May 1,Dec 25 off
transport: { mode: tram, kmh: 19, accessMinutes: 10, advice: "Trams ring the old town. They are free only for residents, so buy a ticket by app or at a main stop.", links: [[Carnon, Écusson, tram, 60]] }
areas:
  - { name: Écusson, aka: [Old Town], at: [43.6110, 3.8765], stay: true, about: "The shield-shaped medieval centre." }
  - { name: Antigone and Odysseum, at: [43.6060, 3.9010], about: "Planned districts marching east over the Lez." }
  - { name: Carnon, at: [43.5460, 3.9800], about: "A low-key resort between lagoon and sea." }
hubs:
  - { name: Montpellier Saint-Roch, is: station, at: [43.6047, 3.8807], by: walk, minutes: 10, how: "Walk up Rue Maguelone. Some fast trains use the distant Sud de France station instead." }
  - { name: Montpellier Airport, is: airport, code: MPL, at: [43.5790, 3.9590], by: taxi, minutes: 20, how: "Take a taxi, or the shuttle bus that connects with the tram." }
dishes:
  - { name: tielle, for: snack, about: "A spicy octopus pie from nearby Sète." }
  - { name: gardiane de taureau, for: meal, about: "Camargue bull stewed in red wine, with rice." }
  - { name: Picpoul de Pinet, for: drink, about: "A sharp white grown beside the oyster lagoon." }
sights:
  - { name: Place de la Comédie, is: square, area: Écusson, at: [43.6086, 3.8798], fame: 5, minutes: 25, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "The Three Graces and the opera house", about: "Everyone crosses this marble oval at least once a day." }
  - { name: Musée Fabre, is: gallery, area: Écusson, at: [43.6117, 3.8802], fame: 5, minutes: 120, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 11:00-18:00",
      why: "Courbet's greeting, Soulages's black", about: "Gifts from local collectors built one of the best provincial galleries in France." }
  - { name: Écusson lanes, aka: [Rue de l'Ancien Courrier], is: quarter, area: Écusson, at: [43.6090, 3.8765], fame: 4, minutes: 75, tags: [history, shopping], setting: outdoor, price: 0, hours: "24/7",
      why: "Mansions behind plain stone walls", about: "Polished alleys climb from Saint-Roch to Place de la Canourgue." }
  - { name: Promenade du Peyrou, is: viewpoint, area: Écusson, at: [43.6113, 3.8710], fame: 4, minutes: 40, tags: [views, architecture], setting: outdoor, price: 0, hours: "07:00-20:00; Jun-Aug 07:00-23:00", best: sunset, everyDay: true,
      why: "An arch, a king and an aqueduct", about: "The royal terrace ends at a water tower dressed as a temple." }
  - { name: Montpellier Cathedral, is: church, area: Écusson, at: [43.6133, 3.8742], fame: 3, minutes: 25, tags: [religion, architecture], setting: indoor, price: 0, hours: "Mo-Sa 10:30-11:45,14:30-18:00",
      why: "A porch on two stone rockets", about: "The fortress-like church adjoins the medical faculty." }
  - { name: Jardin des Plantes, is: garden, area: Écusson, at: [43.6140, 3.8722], fame: 3, minutes: 50, tags: [nature], setting: outdoor, price: 0, hours: "Tu-Su 12:00-18:00",
      why: "France's oldest botanical garden", about: "It was planted in 1593 to teach doctors their herbs." }
  - { name: Antigone, is: quarter, area: Antigone and Odysseum, at: [43.6080, 3.8900], fame: 3, minutes: 45, tags: [architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Social housing as Greek temples", about: "Ricardo Bofill's axis leads to the river and the bristling Arbre Blanc tower." }
  - { name: Planet Ocean, is: aquarium, area: Antigone and Odysseum, at: [43.6030, 3.9175], fame: 3, minutes: 130, tags: [animals, science], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00", kids: great,
      why: "Sharks, a storm simulator and stars", about: "An aquarium and a planetarium share one ticket." }
  - { name: MO.CO., is: gallery, area: Écusson, at: [43.6052, 3.8780], fame: 2, minutes: 60, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 11:00-18:00",
      why: "Contemporary shows in a garden mansion", about: "The Hôtel Montcalm has no collection and closes between exhibitions." }
  - { name: Arceaux market, is: market, area: Écusson, at: [43.6118, 3.8660], fame: 3, minutes: 40, tags: [food], setting: outdoor, price: 0, hours: "Tu,Sa 07:30-13:00", best: morning,
      why: "Growers under the aqueduct", about: "Goat's cheese and honey come down from the Cévennes." }
  - { name: Marché du Lez, is: nightlife, area: Antigone and Odysseum, at: [43.5920, 3.9060], fame: 3, minutes: 90, tags: [food, nightlife], setting: mixed, price: 0, hours: "We-Sa 12:00-23:00; Su 11:00-17:00", best: evening,
      why: "Food stalls, junk and pétanque", about: "Old farm sheds by the river have become an evening hangout." }
  - { name: Carnon beach, is: beach, area: Carnon, at: [43.5440, 3.9810], fame: 3, minutes: 150, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "The nearest sand to the tram", about: "A bus or a half-hour walk continues from the end of line 3." }
eateries:
  - { name: Le Petit Jardin, area: Écusson, at: [43.6125, 3.8738], cuisine: [french], price: 3, serves: [lunch, dinner], hours: "Tu-Sa 12:00-14:00,19:30-22:00", book: advised,
      why: "A hidden garden facing the cathedral" }
  - { name: L'Entrecôte, area: Écusson, at: [43.6078, 3.8808], cuisine: [steakhouse], price: 2, serves: [lunch, dinner], hours: "12:00-14:00,19:00-22:30",
      why: "Walnut salad, then steak and chips" }
  - { name: Halles Castellane, area: Écusson, at: [43.6103, 3.8770], cuisine: [food-hall], price: 1, serves: [breakfast, lunch], diets: [vegetarian], hours: "Mo-Sa 08:00-19:00; Su 08:00-13:30",
      why: "Tielles and salads to eat outside" }
  - { name: Jardin des Sens, area: Écusson, at: [43.6120, 3.8747], cuisine: [fine-dining], price: 4, serves: [dinner], hours: "We-Sa 19:30-22:00", book: required, kids: no,
      why: "The Pourcel twins under frescoes" }
