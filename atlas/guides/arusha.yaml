name: Arusha
depth: short
country: TZ
region: africa
timeZone: Africa/Dar_es_Salaam
at: [-3.3720, 36.6945]
categories: [adventure]
rhythm: nature
tagline: The safari town under Mount Meru
expect: "Nearly every trip to the Serengeti or Ngorongoro starts in this green, busy town at 1,400 metres. A spare day or two goes on coffee farms, crafts and the small national park next door. Street touts sell safaris hard, so book only with a licensed firm, and take taxis after dark. Some governments urge travellers to reconsider Tanzania, so check current advice."
highlights: [Giraffes and colobus in Arusha National Park, Coffee from bush to cup, Avocados at the Central Market]
bestMonths: [1, 2, 6, 7, 8, 9, 10]
nights: [1, 3]
climate:
  highC: [28, 29, 28, 25, 23, 22, 22, 23, 25, 27, 27, 27]
  lowC: [14, 14, 15, 16, 15, 13, 12, 13, 13, 14, 15, 14]
  rainDays: [6, 6, 10, 16, 11, 3, 2, 2, 2, 4, 10, 9]
transport: { mode: taxi, kmh: 25, accessMinutes: 8, advice: "Use Bolt or a hotel taxi in town. The national park needs a four-wheel drive with a driver.", links: [[Town, Meru slopes, car, 60]] }
areas:
  - { name: Town, at: [-3.3700, 36.6920], stay: true, about: "The streets round the clock tower." }
  - { name: Dodoma Road, at: [-3.3780, 36.6400], stay: true, about: "Coffee estates on the way west." }
  - { name: Meru slopes, at: [-3.3500, 36.8300], stay: true, about: "Lodges among banana farms to the east." }
hubs:
  - { name: Kilimanjaro Airport, is: airport, code: JRO, at: [-3.4260, 37.0660], by: taxi, minutes: 70, how: "Most safari firms include the transfer." }
  - { name: Arusha Airport, is: airport, code: ARK, at: [-3.3680, 36.6250], by: taxi, minutes: 25, how: "Light aircraft leave here for the parks and Zanzibar." }
dishes:
  - { name: chipsi mayai, for: meal, diets: [vegetarian], about: "Chips set in an omelette." }
  - { name: ndizi nyama, for: meal, about: "Green bananas stewed with beef." }
  - { name: mishkaki, for: snack, about: "Small marinated skewers from roadside grills." }
sights:
  - { name: Arusha National Park, is: nature, area: Meru slopes, at: [-3.3050, 36.8770], fame: 5, minutes: 360, tags: [animals, nature], setting: outdoor, price: 4, hours: "06:30-18:00", kids: great, best: morning, book: advised,
      why: "Walk near giraffes with a ranger", about: "The circuit takes in a forested crater and soda lakes with flamingos." }
  - { name: Cultural Heritage Centre, is: gallery, area: Dodoma Road, at: [-3.3770, 36.6500], fame: 5, minutes: 90, tags: [art, shopping], setting: indoor, price: 0, hours: "09:00-17:00; Su 09:00-14:00",
      why: "African art up a spiral ramp", about: "The building is shaped as a drum, shield and spear." }
  - { name: Shanga, is: shop, area: Dodoma Road, at: [-3.3745, 36.6440], fame: 4, minutes: 55, tags: [art, shopping], setting: mixed, price: 0, hours: "09:00-16:30", kids: great,
      why: "Old bottles blown into new glass", about: "Disabled artisans teach a little sign language as they work." }
  - { name: Coffee tour at Burka, is: activity, area: Dodoma Road, at: [-3.3742, 36.6435], fame: 4, minutes: 100, tags: [food, nature], setting: outdoor, price: 3, hours: "09:00-16:00", book: advised,
      why: "Pick, roast and taste", about: "Walks start from Arusha Coffee Lodge." }
  - { name: Central Market, is: market, area: Town, at: [-3.3715, 36.6870], fame: 3, minutes: 45, tags: [food, local-life], setting: mixed, price: 0, hours: "07:30-17:30", best: morning,
      why: "Dried sardines and baobab seeds", about: "Self-appointed guides will expect payment." }
  - { name: Maasai Market, is: market, area: Town, at: [-3.3765, 36.6965], fame: 3, minutes: 45, tags: [shopping], setting: mixed, price: 0, hours: "09:00-17:30",
      why: "Beadwork and checked blankets", about: "Women thread collars at the back of the rows." }
  - { name: Lake Duluti, is: nature, area: Meru slopes, at: [-3.3850, 36.7880], fame: 3, minutes: 120, tags: [nature, animals], setting: outdoor, price: 2, hours: "08:00-17:00",
      why: "Kingfishers round a crater lake", about: "A forest guide leads the loop on foot or by canoe." }
  - { name: Natural History Museum, aka: [Old Boma], is: museum, area: Town, at: [-3.3670, 36.6965], fame: 3, minutes: 55, tags: [history, science], setting: indoor, price: 1, hours: "09:30-17:00",
      why: "Olduvai finds in a German fort", about: "Casts of the Laetoli footprints are the main exhibit." }
  - { name: Arusha Declaration Museum, is: museum, area: Town, at: [-3.3665, 36.6880], fame: 2, minutes: 35, tags: [history], setting: indoor, price: 1, hours: "09:30-17:00", kids: dull,
      why: "Where Nyerere launched his socialism", about: "Photographs line the modest meeting hall of 1967." }
  - { name: Meserani Snake Park, is: zoo, area: Dodoma Road, at: [-3.4090, 36.4830], fame: 3, minutes: 80, tags: [animals], setting: mixed, price: 2, hours: "08:00-17:30", kids: great,
      why: "Mambas safely behind glass", about: "Tickets fund a free snakebite clinic." }
eateries:
  - { name: Khan's Barbecue, area: Town, at: [-3.3695, 36.6868], cuisine: [barbecue], price: 1, serves: [dinner], diets: [halal], hours: "18:30-22:30",
      why: "Car spares by day, chicken by night" }
  - { name: The Blue Heron, area: Town, at: [-3.3775, 36.7040], cuisine: [international], price: 2, serves: [lunch], diets: [vegetarian], hours: "Mo-Sa 10:00-16:00", kids: great,
      why: "Pizza on a lawn off Haile Selassie Road" }
  - { name: Arusha Coffee Lodge restaurant, area: Dodoma Road, at: [-3.3746, 36.6436], cuisine: [international], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-15:00,19:00-21:30",
      why: "A garden table among the coffee bushes" }
