name: Boston
depth: short
country: US
region: north-america
timeZone: America/New_York
at: [42.3555, -71.0620]
categories: [city]
tagline: Red brick, revolution and universities
expect: "Boston is small and old enough to cross on foot, with the sites of the American Revolution wedged among its offices. Its colleges support first-rate museums. Hotels are among the dearest in the country, kitchens close early, and winter lasts into April."
highlights: [The red line of the Freedom Trail, Mrs Gardner's Venetian courtyard, A game at Fenway Park]
bestMonths: [5, 6, 9, 10]
nights: [3, 4]
climate:
  highC: [3, 4, 8, 14, 19, 25, 28, 27, 23, 17, 11, 6]
  lowC: [-5, -4, 0, 5, 10, 16, 19, 18, 15, 9, 3, -2]
  rainDays: [9, 8, 9, 9, 9, 8, 7, 7, 7, 8, 8, 9]
closingDays: Dec 25 off
transport: { mode: metro, kmh: 20, accessMinutes: 12, advice: "Tap a bank card on the subway, known as the T. A car is only a burden." }
areas:
  - { name: Downtown, at: [42.3575, -71.0600], stay: true, about: "The colonial core and Beacon Hill." }
  - { name: North End and Charlestown, at: [42.3680, -71.0560], about: "Italian streets and the old navy yard." }
  - { name: Back Bay and Fenway, at: [42.3450, -71.0880], stay: true, about: "Victorian avenues leading to the museums." }
  - { name: Cambridge, at: [42.3745, -71.1170], about: "The university city over the Charles." }
hubs:
  - { name: Logan Airport, is: airport, code: BOS, at: [42.3656, -71.0170], by: bus, minutes: 35, how: "The Silver Line to South Station is free from the terminals." }
  - { name: South Station, is: station, at: [42.3519, -71.0552], by: walk, minutes: 12, how: "Summer Street leads up to the Common." }
dishes:
  - { name: clam chowder, for: meal, about: "Clams, potato and salt pork in cream." }
  - { name: a lobster roll, for: meal, about: "Cold with mayonnaise or hot with butter." }
  - { name: cannoli, for: snack, about: "Fried shells, best when filled to order." }
sights:
  - { name: Freedom Trail, is: quarter, area: Downtown, at: [42.3555, -71.0637], fame: 5, minutes: 140, tags: [history], setting: outdoor, price: 0, hours: "24/7", daylight: true, effort: moderate, best: morning,
      why: "The Revolution along a line of bricks", about: "It passes graveyards and meeting houses on the way to Paul Revere's home." }
  - { name: Museum of Fine Arts, is: gallery, area: Back Bay and Fenway, at: [42.3394, -71.0940], fame: 5, minutes: 180, tags: [art], setting: indoor, price: 3, hours: "We-Mo 10:00-17:00; Jan 1,Jul 4 off",
      why: "Sargent, Monet and Nubian kings", about: "The Japanese collection is among the largest outside Japan." }
  - { name: Fenway Park, is: stadium, area: Back Bay and Fenway, at: [42.3467, -71.0972], fame: 5, minutes: 75, tags: [sport, history], setting: outdoor, price: 3, hours: "10:00-16:00", kids: great,
      why: "Sit on top of the Green Monster", about: "Tours of the 1912 ballpark end early on game days." }
  - { name: Isabella Stewart Gardner Museum, is: gallery, area: Back Bay and Fenway, at: [42.3382, -71.0991], fame: 4, minutes: 100, tags: [art, architecture], setting: indoor, price: 2, hours: "We-Mo 11:00-17:00", book: advised,
      why: "A palazzo with empty frames", about: "Nothing may be moved, even after the unsolved theft of 1990." }
  - { name: Public Garden, is: garden, area: Downtown, at: [42.3541, -71.0700], fame: 4, minutes: 45, tags: [nature], setting: outdoor, price: 0, hours: "06:30-23:00", kids: great, everyDay: true,
      why: "Bronze ducklings and willows", about: "Pedalled swan boats circle the pond from mid-April to early September." }
  - { name: Harvard Yard, is: quarter, area: Cambridge, at: [42.3745, -71.1172], fame: 4, minutes: 70, tags: [history, architecture], setting: outdoor, price: 0, daylight: true, hours: "08:00-19:00",
      why: "America's oldest college", about: "Students lead tours from the square outside the gates." }
  - { name: Quincy Market, aka: [Faneuil Hall Marketplace], is: market, area: Downtown, at: [42.3602, -71.0549], fame: 4, minutes: 50, tags: [food, history], setting: mixed, price: 0, hours: "10:00-19:00; Su 11:00-18:00", best: morning, kids: great,
      why: "Chowder stalls and jugglers", about: "The granite hall stands behind the rebels' debating chamber." }
  - { name: Beacon Hill, is: quarter, area: Downtown, at: [42.3578, -71.0690], fame: 4, minutes: 50, tags: [architecture], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "Gas lamps and cobbled Acorn Street", about: "Its north slope was home to Black abolitionists." }
  - { name: USS Constitution, is: museum, area: North End and Charlestown, at: [42.3725, -71.0566], fame: 4, minutes: 80, tags: [history], setting: mixed, price: 0, hours: "We-Su 10:00-16:00", kids: great,
      why: "A frigate of 1797, still in the navy", about: "Adults need a passport or photo ID to board." }
  - { name: Boston Public Library, is: landmark, area: Back Bay and Fenway, at: [42.3494, -71.0780], fame: 3, minutes: 45, tags: [architecture, art], setting: indoor, price: 0, hours: "09:00-17:00; Su 11:00-17:00; Jan 1,Jul 4 off",
      why: "Green lamps down a vaulted hall", about: "Climb to the top floor for Sargent's murals." }
  - { name: New England Aquarium, is: aquarium, area: Downtown, at: [42.3591, -71.0497], fame: 3, minutes: 100, tags: [animals], setting: indoor, price: 3, hours: "09:00-17:00", kids: great,
      why: "Penguins below a four-storey reef", about: "A ramp spirals up round the central tank." }
  - { name: Charles River Esplanade, is: viewpoint, area: Back Bay and Fenway, at: [42.3565, -71.0755], fame: 3, minutes: 45, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Dinghies and rowing eights", about: "Footbridges over Storrow Drive reach the docks." }
  - { name: Hanover Street, is: quarter, area: North End and Charlestown, at: [42.3640, -71.0545], fame: 4, minutes: 50, tags: [food, local-life], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Late espresso and rival pastry queues", about: "Saints are paraded here on August weekends." }
eateries:
  - { name: Union Oyster House, area: Downtown, at: [42.3613, -71.0569], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "11:00-21:00",
      why: "The same curved bar since 1826" }
  - { name: Regina Pizzeria, area: North End and Charlestown, at: [42.3654, -71.0569], cuisine: [pizza], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "11:30-21:30", kids: great,
      why: "Brick-oven pies on Thacher Street" }
  - { name: Neptune Oyster, area: North End and Charlestown, at: [42.3632, -71.0560], cuisine: [seafood], price: 4, serves: [lunch, dinner], hours: "11:00-21:30",
      why: "The lobster roll worth the wait" }
  - { name: Mr Bartley's, area: Cambridge, at: [42.3725, -71.1162], cuisine: [burgers], price: 2, serves: [lunch], hours: "Tu-Sa 11:00-19:00",
      why: "Burgers named after politicians" }
  - { name: Trident Booksellers & Cafe, area: Back Bay and Fenway, at: [42.3482, -71.0866], cuisine: [cafe], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian, vegan], hours: "08:00-21:00",
      why: "All-day eggs in a Newbury bookshop" }
