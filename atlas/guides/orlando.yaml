name: Orlando
aka: [Walt Disney World]
depth: short
country: US
region: north-america
timeZone: America/New_York
at: [28.4430, -81.4700]
categories: [city]
tagline: A theme park for every day of the week
expect: "Disney and Universal each run several parks here, and each park takes a full, costly day on your feet. Between them lie motorways and chain hotels, with a pleasant lakeside city further north. Summer brings daily thunderstorms, and school holidays bring two-hour queues."
highlights: [Fireworks over Cinderella Castle, Diagon Alley at Universal, A Saturn V at Kennedy Space Center]
bestMonths: [2, 3, 4, 10, 11]
nights: [5, 10]
climate:
  highC: [22, 24, 26, 29, 31, 33, 33, 33, 32, 29, 26, 23]
  lowC: [10, 11, 13, 16, 19, 22, 23, 23, 22, 19, 15, 12]
  rainDays: [5, 5, 5, 5, 7, 13, 14, 14, 11, 6, 4, 5]
transport: { mode: car, kmh: 40, accessMinutes: 15, advice: "Hire a car or use ride apps, and allow for tolls and park parking fees. Disney and Universal run free shuttles within their own resorts.", links: [[International Drive, Magic Kingdom area, car, 55], [International Drive, Space Coast, car, 70]] }
areas:
  - { name: International Drive, at: [28.4460, -81.4650], stay: true, about: "The hotel strip beside Universal's parks." }
  - { name: Magic Kingdom area, at: [28.4160, -81.5812], about: "Lagoon hotels on the monorail." }
  - { name: Epcot area, at: [28.3640, -81.5630], stay: true, about: "The middle of Disney's estate." }
  - { name: Lake Buena Vista, at: [28.3710, -81.5170], stay: true, about: "Hotels at Disney's eastern gate." }
  - { name: Downtown, at: [28.5440, -81.3730], about: "Offices and bungalows round small lakes." }
  - { name: Winter Park, at: [28.5990, -81.3500], about: "A brick-paved resort town of the 1880s." }
  - { name: Kissimmee, at: [28.3550, -81.4030], about: "Old roadside Florida to the south." }
  - { name: Space Coast, at: [28.5240, -80.6820], about: "Launch pads in an Atlantic marsh." }
hubs:
  - { name: Orlando International Airport, is: airport, code: MCO, at: [28.4312, -81.3081], by: car, minutes: 30, how: "Toll road 528 leads to International Drive; Brightline trains use Terminal C." }
dishes:
  - { name: Dole Whip, for: snack, diets: [vegetarian, vegan], about: "Pineapple soft serve with a devoted following." }
  - { name: a Cuban sandwich, for: meal, about: "Pork, ham, cheese and pickle, pressed hot." }
  - { name: gator bites, for: snack, about: "Fried nuggets of farmed alligator tail." }
sights:
  - { name: Magic Kingdom, is: theme-park, area: Magic Kingdom area, at: [28.4163, -81.5812], fame: 5, minutes: 480, tags: [adventure], setting: mixed, price: 4, hours: "09:00-21:00", kids: great, book: required, effort: moderate,
      why: "The castle, the parade, Space Mountain", about: "From the car park you still have a ferry or monorail ride.", tip: "It shuts at 18:00 on party nights from August to December." }
  - { name: Islands of Adventure, aka: [Universal Islands of Adventure], is: theme-park, area: International Drive, at: [28.4720, -81.4695], fame: 5, minutes: 420, tags: [adventure], setting: mixed, price: 4, hours: "09:00-19:00", kids: great, book: advised,
      why: "Hogwarts and the fiercest coasters", about: "Go first to Hagrid's motorbike ride, which has the longest wait." }
  - { name: Epic Universe, aka: [Universal Epic Universe], is: theme-park, area: International Drive, at: [28.4410, -81.4480], fame: 5, minutes: 480, tags: [adventure], setting: mixed, price: 4, hours: "10:00-20:00", kids: great, book: required,
      why: "Mario, dragons and old film monsters", about: "Universal's newest park opened in 2025 and is short of shade." }
  - { name: Epcot, is: theme-park, area: Epcot area, at: [28.3765, -81.5494], fame: 4, minutes: 420, tags: [science, food], setting: mixed, price: 4, hours: "09:00-21:00", kids: great, book: required, effort: moderate,
      why: "Eat round eleven mock countries", about: "Rides cluster near the silver sphere, with pavilions round the lagoon." }
  - { name: Disney's Hollywood Studios, is: theme-park, area: Epcot area, at: [28.3582, -81.5588], fame: 4, minutes: 420, tags: [adventure], setting: mixed, price: 4, hours: "09:00-21:00", kids: great, book: required,
      why: "Fly the Millennium Falcon", about: "Toy Story Land and the Tower of Terror share this compact park." }
  - { name: Universal Studios Florida, is: theme-park, area: International Drive, at: [28.4752, -81.4670], fame: 4, minutes: 390, tags: [adventure], setting: mixed, price: 4, hours: "09:00-17:00", kids: great, book: advised,
      why: "A dragon on the roof of Gringotts", about: "Most rides are indoor simulators, which helps on a wet day." }
  - { name: Disney's Animal Kingdom, is: theme-park, area: Epcot area, at: [28.3553, -81.5901], fame: 4, minutes: 390, tags: [animals, adventure], setting: outdoor, price: 4, hours: "09:00-18:00", kids: great, book: required,
      why: "A truck safari and floating mountains", about: "The real animals are most active early." }
  - { name: Kennedy Space Center, aka: [Kennedy Space Center Visitor Complex], is: museum, area: Space Coast, at: [28.5230, -80.6820], fame: 4, minutes: 360, tags: [science, history], setting: mixed, price: 4, hours: "09:00-17:00; Dec 25 off", kids: great,
      why: "The shuttle Atlantis, scorch marks and all", about: "Take the bus to the Apollo hall before lunch." }
  - { name: Disney Springs, is: quarter, area: Lake Buena Vista, at: [28.3705, -81.5190], fame: 3, minutes: 100, tags: [shopping, food], setting: outdoor, price: 0, hours: "10:00-23:00", best: evening, kids: great,
      why: "Disney with no ticket", about: "Bands play among lakeside shops, and parking is free." }
  - { name: Gatorland, is: zoo, area: Kissimmee, at: [28.3556, -81.4036], fame: 3, minutes: 170, tags: [animals, nature], setting: outdoor, price: 3, hours: "10:00-17:00", kids: great,
      why: "Alligators by the thousand", about: "Wild egrets nest above the breeding marsh in spring." }
  - { name: Morse Museum, aka: [Charles Hosmer Morse Museum of American Art], is: gallery, area: Winter Park, at: [28.6010, -81.3515], fame: 2, minutes: 80, tags: [art], setting: indoor, price: 1, hours: "Tu-Sa 09:30-16:00; Su 13:00-16:00; Dec 25,Jan 1 off",
      why: "A whole chapel by Tiffany", about: "Windows rescued from his burnt mansion fill the galleries." }
  - { name: Winter Park Scenic Boat Tour, is: boat, area: Winter Park, at: [28.5975, -81.3465], fame: 2, minutes: 70, tags: [nature], setting: outdoor, price: 2, hours: "09:50-11:00,11:50-13:00,13:50-15:00,15:50-17:00; Dec 25 off",
      why: "Mossy canals between three lakes", about: "Open pontoons have left on the hour since 1938." }
  - { name: Lake Eola Park, is: park, area: Downtown, at: [28.5437, -81.3730], fame: 2, minutes: 50, tags: [nature, local-life], setting: outdoor, price: 0, hours: "06:00-23:00", best: sunset,
      why: "Real swans and pedal ones", about: "A farmers' market takes one corner on Sundays." }
eateries:
  - { name: The Boathouse, area: Lake Buena Vista, at: [28.3720, -81.5178], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "11:00-23:00", book: advised,
      why: "Oysters as amphibious cars float by" }
  - { name: Cafe Tu Tu Tango, area: International Drive, at: [28.4405, -81.4698], cuisine: [small-plates], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:00",
      why: "Shared plates among working painters" }
  - { name: Raglan Road, area: Lake Buena Vista, at: [28.3712, -81.5185], cuisine: [irish], price: 3, serves: [lunch, dinner], diets: [gluten-free], hours: "11:00-23:00", kids: great,
      why: "Fish and chips with step dancers" }
  - { name: Prato, area: Winter Park, at: [28.5980, -81.3510], cuisine: [italian], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "11:30-22:00; Mo,Tu 17:30-22:00",
      why: "Fresh pasta on Park Avenue" }
