name: Key West
depth: short
country: US
region: north-america
timeZone: America/New_York
at: [24.5555, -81.8030]
categories: [beach]
rhythm: beach
tagline: Porches and roosters at the road's end
expect: "Nearer to Havana than to Miami, this small island of wooden houses is tolerant, eccentric and fond of a drink. A block off Duval Street it turns quiet and leafy. Beaches are small and stony, so the best swimming is by boat. Rooms are very dear, and hurricanes are likeliest from August to October."
highlights: [Sunset at Mallory Square, Hemingway's six-toed cats, Snorkelling on the reef]
bestMonths: [1, 2, 3, 4, 12]
nights: [2, 4]
climate:
  highC: [24, 25, 26, 28, 30, 32, 32, 33, 32, 30, 27, 25]
  lowC: [19, 20, 21, 23, 25, 26, 27, 27, 26, 25, 22, 20]
  rainDays: [4, 4, 3, 3, 5, 8, 8, 11, 12, 8, 4, 4]
transport: { mode: taxi, kmh: 20, accessMinutes: 7, advice: "Walk or hire a bicycle, since Old Town is only two kilometres across. Parking is scarce and costly." }
areas:
  - { name: Old Town, at: [24.5580, -81.8040], stay: true, about: "The harbour end of Duval Street." }
  - { name: Southernmost, aka: [Bahama Village], at: [24.5485, -81.7990], stay: true, about: "Calmer streets on the Atlantic side." }
hubs:
  - { name: Key West Airport, is: airport, code: EYW, at: [24.5540, -81.7560], by: taxi, minutes: 15, how: "Cabs follow the shore road into Old Town." }
dishes:
  - { name: key lime pie, for: snack, diets: [vegetarian], about: "It should be yellow, never green." }
  - { name: conch fritters, for: snack, about: "Chopped sea snail in peppery batter." }
  - { name: pink shrimp, for: meal, about: "Sweet local prawns, steamed in the shell." }
sights:
  - { name: Hemingway Home, aka: [Ernest Hemingway House], is: museum, area: Southernmost, at: [24.5512, -81.8007], fame: 5, minutes: 65, tags: [history, animals], setting: mixed, price: 2, hours: "09:00-17:00",
      why: "A writing loft and some sixty cats", about: "He lived here through the 1930s." }
  - { name: Mallory Square, is: square, area: Old Town, at: [24.5598, -81.8075], fame: 5, minutes: 70, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", best: sunset, kids: great,
      why: "The sunset gets a round of applause", about: "Jugglers and sword swallowers work the dock beforehand." }
  - { name: Duval Street, is: nightlife, area: Old Town, at: [24.5580, -81.8045], fame: 5, minutes: 90, tags: [nightlife, music], setting: mixed, price: 0, hours: "24/7", best: evening, kids: dull,
      why: "Bars from the Gulf to the Atlantic", about: "Locals prefer the Green Parrot, a block over." }
  - { name: Southernmost Point, is: landmark, area: Southernmost, at: [24.5465, -81.7975], fame: 4, minutes: 25, tags: [views], setting: outdoor, price: 0, daylight: true, hours: "24/7", best: morning,
      why: "Ninety miles to Cuba", about: "The queue to pose by the concrete buoy builds after nine." }
  - { name: Fort Zachary Taylor, is: beach, area: Southernmost, at: [24.5465, -81.8105], fame: 4, minutes: 170, tags: [beach, history], setting: outdoor, price: 1, hours: "08:00-17:30", kids: great,
      why: "The clearest water on the island", about: "Bring shoes for the coral rubble, and see the Civil War guns." }
  - { name: Reef snorkel trip, is: boat, area: Old Town, at: [24.5615, -81.8010], fame: 4, minutes: 200, tags: [animals, adventure], setting: outdoor, price: 3, hours: "09:00-12:20,12:40-16:00", book: advised, kids: great,
      why: "Parrotfish seven miles out", about: "Catamarans leave the seaport morning and afternoon, wind permitting." }
  - { name: Butterfly Conservatory, aka: [Key West Butterfly and Nature Conservatory], is: zoo, area: Southernmost, at: [24.5478, -81.7970], fame: 4, minutes: 50, tags: [animals, nature], setting: indoor, price: 2, hours: "09:00-17:00", kids: great,
      why: "Blue morphos and two flamingos", about: "One looping path crosses the glasshouse." }
  - { name: Truman Little White House, is: museum, area: Old Town, at: [24.5562, -81.8069], fame: 3, minutes: 60, tags: [history], setting: indoor, price: 2, hours: "09:30-16:30",
      why: "The president's poker table", about: "He ran the country from this navy house for 175 days." }
  - { name: Mel Fisher Maritime Museum, is: museum, area: Old Town, at: [24.5580, -81.8065], fame: 3, minutes: 60, tags: [history], setting: indoor, price: 2, hours: "10:00-16:00",
      why: "Silver bars from a galleon of 1622", about: "Finds from a slave ship are shown upstairs." }
  - { name: Key West Lighthouse, is: viewpoint, area: Southernmost, at: [24.5505, -81.8008], fame: 3, minutes: 35, tags: [views], setting: mixed, price: 2, hours: "10:00-16:30; Dec 25 off", effort: moderate,
      why: "Tin roofs from 88 steps up", about: "A widow kept the light for over thirty years." }
  - { name: Custom House, aka: [Key West Museum of Art and History], is: gallery, area: Old Town, at: [24.5584, -81.8071], fame: 2, minutes: 55, tags: [art, history], setting: indoor, price: 2, hours: "10:00-16:30; Dec 25 off",
      why: "Mario Sanchez's carved street scenes", about: "Other rooms follow the railway that went to sea." }
  - { name: Key West Cemetery, is: landmark, area: Old Town, at: [24.5570, -81.7965], fame: 2, minutes: 40, tags: [history], setting: outdoor, price: 0, hours: "08:00-17:00",
      why: "Joking epitaphs and basking iguanas", about: "Vaults are stacked because the ground is solid rock." }
eateries:
  - { name: Blue Heaven, area: Southernmost, at: [24.5512, -81.8030], cuisine: [caribbean], price: 3, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "08:00-14:30,17:00-22:00; Sep-Oct 15 off", kids: great,
      why: "Tall meringue, chickens underfoot" }
  - { name: El Siboney, area: Southernmost, at: [24.5522, -81.7935], cuisine: [cuban], price: 1, serves: [lunch, dinner], hours: "11:00-21:30",
      why: "Roast pork on Catherine Street" }
  - { name: Half Shell Raw Bar, area: Old Town, at: [24.5618, -81.8000], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "11:00-22:00",
      why: "Oysters in a shrimp-packing shed" }
  - { name: Louie's Backyard, area: Southernmost, at: [24.5475, -81.7928], cuisine: [seafood], price: 4, serves: [lunch, dinner], hours: "11:30-14:30,18:00-21:30; Sep off", book: advised,
      why: "Decks stepping down to the ocean" }
