name: Nairobi
depth: short
country: KE
region: africa
timeZone: Africa/Nairobi
at: [-1.2680, 36.8060]
categories: [city, adventure]
tagline: Rhinos in front of the skyline
expect: "Kenya's capital has a real national park inside its limits and a cool highland climate. Most sights are in leafy suburbs a long, slow drive apart. Keep phones out of sight in traffic, do not walk after dark, and stay away from the centre on protest days."
highlights: [A dawn game drive, Bottle time for orphan elephants, Early humans at the National Museum]
bestMonths: [1, 2, 6, 7, 8, 9]
nights: [2, 3]
climate:
  highC: [26, 27, 27, 25, 24, 23, 22, 23, 25, 26, 24, 24]
  lowC: [13, 13, 14, 15, 14, 12, 11, 11, 12, 13, 14, 14]
  rainDays: [4, 4, 8, 15, 13, 5, 3, 4, 4, 7, 14, 8]
transport: { mode: taxi, kmh: 21, accessMinutes: 8, advice: "Uber and Bolt work well. State parks and museums take no cash and are paid online or by card." }
areas:
  - { name: Westlands, at: [-1.2680, 36.8080], stay: true, about: "Hotels, malls and nightlife." }
  - { name: City centre, at: [-1.2870, 36.8230], about: "Offices round the old railway depot." }
  - { name: Langata, at: [-1.3530, 36.7810], about: "The road along the park fence." }
  - { name: Karen, at: [-1.3400, 36.7100], stay: true, about: "Big gardens on former coffee land." }
  - { name: Hardy, at: [-1.3720, 36.7500], about: "Wooded lanes between Karen and the park." }
  - { name: Gigiri, at: [-1.2420, 36.8170], about: "Embassies beside a forest." }
hubs:
  - { name: Jomo Kenyatta Airport, is: airport, code: NBO, at: [-1.3310, 36.9250], by: taxi, minutes: 35, how: "The expressway toll is well worth paying." }
  - { name: Nairobi Terminus, is: station, at: [-1.3545, 36.8985], by: taxi, minutes: 40, how: "Arrive an hour early for the Mombasa train's security checks." }
dishes:
  - { name: nyama choma, for: meal, about: "Roast goat chopped on a board, with salt." }
  - { name: ugali and sukuma, for: meal, diets: [vegetarian], about: "Stiff maize porridge with fried greens." }
  - { name: mandazi, for: snack, diets: [vegetarian], about: "Lightly sweet triangles of fried dough." }
sights:
  - { name: Nairobi National Park, is: nature, area: Langata, at: [-1.3365, 36.7790], fame: 5, minutes: 270, tags: [animals, nature], setting: outdoor, price: 4, hours: "06:00-18:00", best: morning, kids: great, book: advised,
      why: "Lions and rhinos before breakfast", about: "You need a vehicle, and there are no elephants." }
  - { name: Sheldrick elephant orphanage, aka: [Sheldrick Wildlife Trust], is: zoo, area: Langata, at: [-1.3770, 36.7740], fame: 5, minutes: 70, tags: [animals], setting: outdoor, price: 4, hours: "10:45-12:05; Dec 25 off", kids: great, book: required,
      why: "Calves run in for milk and mud", about: "The one daily hour sells out months ahead, and the park fee is due as well." }
  - { name: Giraffe Centre, is: zoo, area: Hardy, at: [-1.3765, 36.7445], fame: 5, minutes: 65, tags: [animals], setting: outdoor, price: 2, hours: "09:00-17:00", kids: great,
      why: "Feed pellets to a long blue tongue", about: "A platform puts you at head height." }
  - { name: Nairobi National Museum, is: museum, area: Westlands, at: [-1.2740, 36.8145], fame: 4, minutes: 120, tags: [history, science], setting: indoor, price: 2, hours: "08:30-17:30",
      why: "Turkana Boy, 1.5 million years old", about: "Another hall has some nine hundred stuffed birds." }
  - { name: Karen Blixen Museum, is: museum, area: Karen, at: [-1.3520, 36.7125], fame: 4, minutes: 60, tags: [history], setting: mixed, price: 2, hours: "09:00-17:30",
      why: "The farmhouse of Out of Africa", about: "The Ngong Hills show from the back lawn." }
  - { name: Karura Forest, is: nature, area: Gigiri, at: [-1.2465, 36.8160], fame: 4, minutes: 130, tags: [nature], setting: outdoor, price: 1, hours: "06:00-18:00", kids: great,
      why: "Safe trails to a waterfall and caves", about: "Wangari Maathai fought off the developers." }
  - { name: KICC rooftop, aka: [Kenyatta International Convention Centre], is: viewpoint, area: City centre, at: [-1.2887, 36.8231], fame: 3, minutes: 45, tags: [views], setting: outdoor, price: 1, hours: "09:00-18:00", best: sunset,
      why: "Stand on the helipad", about: "Leave ID at the desk to go up." }
  - { name: Nairobi Railway Museum, is: museum, area: City centre, at: [-1.2935, 36.8222], fame: 3, minutes: 65, tags: [history], setting: mixed, price: 1, hours: "08:30-17:00",
      why: "Claws of the Tsavo man-eaters", about: "You may climb into the rusting engines outside." }
  - { name: Nairobi Gallery, is: gallery, area: City centre, at: [-1.2865, 36.8178], fame: 2, minutes: 40, tags: [art], setting: indoor, price: 1, hours: "09:00-17:00",
      why: "A vice-president's African collection", about: "Road distances are measured from this small building of 1913." }
  - { name: City Market, is: market, area: City centre, at: [-1.2832, 36.8195], fame: 2, minutes: 35, tags: [shopping], setting: indoor, price: 0, hours: "Mo-Sa 08:30-17:30", best: morning,
      why: "Sisal baskets under deco arches", about: "Roses and meat are sold alongside." }
  - { name: Utamaduni, is: shop, area: Hardy, at: [-1.3700, 36.7560], fame: 2, minutes: 45, tags: [shopping], setting: indoor, price: 0, hours: "09:30-17:30",
      why: "Crafts without the haggling", about: "Each room of the house is a different shop." }
  - { name: The Alchemist, is: nightlife, area: Westlands, at: [-1.2625, 36.8040], fame: 2, minutes: 100, tags: [nightlife, music], setting: outdoor, price: 1, hours: "We-Su 18:00-01:00", best: evening, kids: no,
      why: "DJs and food trucks in a yard", about: "It is on Parklands Road and fills late." }
eateries:
  - { name: Carnivore, area: Langata, at: [-1.3290, 36.8005], cuisine: [barbecue], price: 3, serves: [lunch, dinner], hours: "12:00-22:00",
      why: "Meat on swords until you lower the flag" }
  - { name: Talisman, area: Karen, at: [-1.3230, 36.7035], cuisine: [international], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "Tu-Su 12:00-22:00", book: advised,
      why: "Feta samosas in a rambling bungalow" }
  - { name: K'Osewe Ranalo Foods, area: City centre, at: [-1.2835, 36.8228], cuisine: [kenyan], price: 1, serves: [lunch], hours: "11:00-18:00",
      why: "Whole tilapia on Kimathi Street" }
  - { name: Haandi, area: Westlands, at: [-1.2645, 36.8030], cuisine: [indian], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-14:30,19:00-22:30",
      why: "Punjabi curries upstairs in The Mall" }
