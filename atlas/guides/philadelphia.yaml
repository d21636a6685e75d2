name: Philadelphia
aka: [Philly]
depth: short
country: US
region: north-america
timeZone: America/New_York
at: [39.9510, -75.1610]
categories: [city]
tagline: Founding fathers and serious sandwiches
expect: "The United States was argued into being in a few brick rooms here. Round them is a blunt, walkable city of terraced houses and murals, with two superb art collections and lower prices than New York. Many museums close on Tuesday and Wednesday, and summers are muggy."
highlights: [The room where independence was signed, Walls of Cézannes at the Barnes, Lunch in Reading Terminal Market]
bestMonths: [4, 5, 6, 9, 10]
nights: [2, 3]
climate:
  highC: [5, 7, 12, 18, 24, 28, 31, 30, 26, 20, 13, 8]
  lowC: [-3, -2, 2, 7, 13, 18, 21, 20, 16, 10, 4, 0]
  rainDays: [8, 7, 9, 9, 9, 8, 8, 7, 7, 7, 7, 8]
closingDays: Jan 1,Dec 25 off
transport: { mode: bus, kmh: 14, accessMinutes: 10, advice: "The grid between the two rivers is flat and easy to walk. SEPTA buses and subways take contactless cards." }
areas:
  - { name: Center City, at: [39.9515, -75.1640], stay: true, about: "Shops and hotels round City Hall." }
  - { name: Old City, at: [39.9505, -75.1470], stay: true, about: "The colonial streets by the Delaware." }
  - { name: Parkway, aka: [Fairmount], at: [39.9630, -75.1750], about: "A flag-lined avenue of museums." }
  - { name: South Philly, at: [39.9390, -75.1580], about: "Italian, Mexican and Vietnamese blocks." }
hubs:
  - { name: Philadelphia Airport, is: airport, code: PHL, at: [39.8770, -75.2430], by: train, minutes: 40, how: "The Airport Line stops at Jefferson Station." }
  - { name: 30th Street Station, is: station, at: [39.9558, -75.1820], by: metro, minutes: 15, how: "Cross the street for the Market-Frankford line." }
dishes:
  - { name: a cheesesteak, for: meal, about: "Shaved beef and melted cheese, ordered with or without onions." }
  - { name: a roast pork sandwich, for: meal, about: "With sharp provolone and bitter broccoli rabe." }
  - { name: water ice, for: snack, diets: [vegetarian, vegan], about: "Smooth fruit ice sold from summer windows." }
sights:
  - { name: Independence Hall, is: landmark, area: Old City, at: [39.9489, -75.1500], fame: 5, minutes: 65, tags: [history], setting: indoor, price: 1, hours: "09:00-17:00", book: advised,
      why: "Declaration and Constitution, one room", about: "Rangers give short timed tours after a security check." }
  - { name: Liberty Bell, is: landmark, area: Old City, at: [39.9496, -75.1503], fame: 5, minutes: 40, tags: [history], setting: indoor, price: 0, hours: "09:00-17:00",
      why: "Cracked, silent and much queued for", about: "Abolitionists gave the State House bell its name." }
  - { name: Philadelphia Museum of Art, is: gallery, area: Parkway, at: [39.9656, -75.1810], fame: 5, minutes: 170, tags: [art], setting: indoor, price: 3, hours: "Th-Mo 10:00-17:00",
      why: "Duchamp, Sunflowers and a teahouse", about: "Whole rooms from India, Japan and France are built in upstairs." }
  - { name: Reading Terminal Market, is: market, area: Center City, at: [39.9533, -75.1593], fame: 5, minutes: 65, tags: [food], setting: indoor, price: 0, hours: "08:00-18:00", best: morning, kids: great,
      why: "Hot pretzels under an old train shed", about: "The Amish stalls are shut on Sundays." }
  - { name: Barnes Foundation, is: gallery, area: Parkway, at: [39.9606, -75.1727], fame: 4, minutes: 120, tags: [art], setting: indoor, price: 3, hours: "Th-Mo 11:00-17:00", book: advised,
      why: "Matisses hung among door hinges", about: "Every wall is just as its obstinate collector arranged it." }
  - { name: Eastern State Penitentiary, is: museum, area: Parkway, at: [39.9683, -75.1727], fame: 4, minutes: 110, tags: [history], setting: mixed, price: 2, hours: "We-Mo 10:00-17:00",
      why: "Where solitary confinement was tried", about: "Skylit cell blocks, one of them Al Capone's, are kept as a ruin." }
  - { name: Rocky Steps, is: viewpoint, area: Parkway, at: [39.9649, -75.1800], fame: 4, minutes: 25, tags: [views, sport], setting: outdoor, price: 0, hours: "24/7", best: sunset, kids: great, effort: moderate,
      why: "Run up, turn round, raise your arms", about: "The top of the 72 steps looks straight down to City Hall." }
  - { name: Franklin Institute, is: museum, area: Parkway, at: [39.9582, -75.1731], fame: 3, minutes: 150, tags: [science], setting: indoor, price: 3, hours: "09:30-17:00", kids: great,
      why: "Climb through a giant heart", about: "A planetarium show comes with the ticket." }
  - { name: Museum of the American Revolution, is: museum, area: Old City, at: [39.9484, -75.1458], fame: 3, minutes: 110, tags: [history], setting: indoor, price: 2, hours: "10:00-17:00",
      why: "Washington's actual tent", about: "Loyalists, Oneida and enslaved people all get a hearing." }
  - { name: Magic Gardens, aka: [Philadelphia's Magic Gardens], is: gallery, area: South Philly, at: [39.9427, -75.1593], fame: 3, minutes: 50, tags: [art], setting: mixed, price: 2, hours: "We-Mo 11:00-18:00", kids: great, book: advised,
      why: "A grotto of mirrors and bicycle wheels", about: "Isaiah Zagar tiled over vacant lots on South Street." }
  - { name: Elfreth's Alley, is: quarter, area: Old City, at: [39.9528, -75.1425], fame: 3, minutes: 20, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Lived in since the early 1700s", about: "Thirty-two artisans' houses face across the cobbles." }
  - { name: Italian Market, is: market, area: South Philly, at: [39.9380, -75.1580], fame: 3, minutes: 50, tags: [food, local-life], setting: outdoor, price: 0, hours: "Tu-Sa 09:00-17:00; Su 09:00-14:00",
      why: "Provolone shops and tortillerias", about: "Tin awnings shelter the kerbside stalls of Ninth Street." }
  - { name: Rittenhouse Square, is: park, area: Center City, at: [39.9495, -75.1719], fame: 3, minutes: 35, tags: [nature, local-life], setting: outdoor, price: 0, hours: "06:00-24:00", best: evening, daylight: false,
      why: "Lamplit benches and pavement cafés", about: "It is one of the five squares in William Penn's plan." }
eateries:
  - { name: DiNic's, area: Center City, at: [39.9532, -75.1591], cuisine: [sandwiches], price: 1, serves: [lunch], hours: "10:00-16:30",
      why: "Roast pork at a market counter" }
  - { name: Pat's King of Steaks, area: South Philly, at: [39.9332, -75.1592], cuisine: [sandwiches], price: 1, serves: [lunch, dinner], hours: "24/7",
      why: "The corner where cheesesteaks began" }
  - { name: Zahav, area: Old City, at: [39.9462, -75.1453], cuisine: [israeli], price: 4, serves: [dinner], hours: "Tu-Sa 17:00-21:30", book: required,
      why: "Lamb shoulder in pomegranate" }
  - { name: Vedge, area: Center City, at: [39.9479, -75.1613], cuisine: [vegan], price: 3, serves: [dinner], diets: [vegan, vegetarian], hours: "Tu-Sa 17:00-21:00", book: advised,
      why: "Vegetables in a Locust Street mansion" }
  - { name: Parc, area: Center City, at: [39.9491, -75.1707], cuisine: [french], price: 3, serves: [lunch, dinner], hours: "11:00-22:00",
      why: "A brasserie facing the square" }
