name: Nara
depth: short
country: JP
region: asia
timeZone: Asia/Tokyo
at: [34.6830, 135.8290]
categories: [city]
tagline: A giant Buddha and bowing deer
expect: >-
  Japan's capital in the eighth century is now a small town whose temples stand in one large park, shared with over a thousand wild deer.
  Most people come for the day from Kyoto or Osaka, so mornings and evenings are peaceful. The deer butt and nip when they see crackers, and Kofuku-ji's pagoda is under wraps for years.
highlights: [The Great Buddha of Todai-ji, Mossy lanterns on the way to Kasuga, Feeding the deer]
bestMonths: [3, 4, 5, 10, 11]
nights: [1, 2]
climate:
  highC: [9, 10, 14, 20, 25, 28, 32, 33, 29, 23, 17, 11]
  lowC: [0, 0, 3, 8, 13, 18, 22, 23, 19, 13, 7, 2]
  rainDays: [6, 7, 10, 10, 10, 12, 11, 8, 10, 9, 7, 6]
transport: { mode: bus, kmh: 17, accessMinutes: 10, advice: "The park is walkable but wide. Loop buses from both stations take IC cards, and JR trains go to Horyuji." }
areas:
  - { name: Nara Park, at: [34.6850, 135.8420], about: "Lawns, temples and forest east of the town." }
  - { name: Naramachi, at: [34.6790, 135.8295], stay: true, about: "Arcades and merchants' houses south of Kintetsu station." }
  - { name: Nishinokyo, at: [34.6730, 135.7845], about: "Rice fields on the west side of the ancient capital." }
  - { name: Ikaruga, at: [34.6143, 135.7345], about: "Prince Shotoku's village, 12 kilometres south-west." }
hubs:
  - { name: Kintetsu Nara Station, is: station, at: [34.6844, 135.8275], by: walk, minutes: 5, how: "It is closer to the park than the JR station." }
  - { name: Kansai Airport, is: airport, code: KIX, at: [34.4347, 135.2441], by: train, minutes: 100, how: "Take the Nankai line to Namba and change to Kintetsu." }
dishes:
  - { name: kakinoha-zushi, for: meal, about: "Pressed mackerel sushi wrapped in a persimmon leaf." }
  - { name: yomogi mochi, for: snack, diets: [vegetarian, vegan], about: "Warm mugwort rice cake with bean paste." }
  - { name: Miwa somen, for: meal, about: "Hair-thin wheat noodles, iced in summer and in broth in winter." }
sights:
  - { name: Todai-ji, aka: [Great Buddha Hall], is: temple, area: Nara Park, at: [34.6885, 135.8398], fame: 5, minutes: 75, tags: [religion, architecture, history], setting: mixed, price: 1, hours: "08:00-17:00; Apr-Oct 07:30-17:30", best: morning, kids: great,
      why: "Fifteen metres of bronze Buddha", about: "Children wriggle through a hole in a pillar said to be the size of his nostril." }
  - { name: Nara Park deer, aka: [Nara Park], is: park, area: Nara Park, at: [34.6850, 135.8420], fame: 5, minutes: 60, tags: [animals, nature], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Sacred deer that bow for crackers", about: "Show empty hands when you have run out and they will move on." }
  - { name: Kasuga Taisha, is: temple, area: Nara Park, at: [34.6814, 135.8484], fame: 5, minutes: 70, tags: [religion, nature], setting: outdoor, price: 1, hours: "09:00-16:00",
      why: "Three thousand lanterns in a forest", about: "The vermilion shrine of the Fujiwara clan has one dark room where they stay lit." }
  - { name: Kofuku-ji, is: temple, area: Nara Park, at: [34.6832, 135.8322], fame: 4, minutes: 60, tags: [art, religion], setting: indoor, price: 1, hours: "09:00-17:00",
      why: "The three-faced Ashura of 734", about: "Its treasure hall holds some of the finest sculpture in Japan." }
  - { name: Horyu-ji, is: temple, area: Ikaruga, at: [34.6143, 135.7345], fame: 4, minutes: 120, tags: [architecture, history, religion], setting: mixed, price: 2, hours: "08:00-16:30",
      why: "The oldest wooden buildings on earth", about: "The pagoda and main hall have stood for thirteen centuries." }
  - { name: Nigatsu-do, is: viewpoint, area: Nara Park, at: [34.6893, 135.8443], fame: 4, minutes: 35, tags: [views, religion], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate,
      why: "A temple veranda facing west", about: "Monks run along it with flaming torches in the first half of March." }
  - { name: Isuien Garden, aka: [Isui-en], is: garden, area: Nara Park, at: [34.6858, 135.8372], fame: 4, minutes: 50, tags: [nature], setting: outdoor, price: 1, hours: "We-Mo 09:30-16:30; Dec 24-Jan 20,Sep 21-Sep 30 off",
      why: "Ponds that borrow the hills behind", about: "Two linked gardens frame the roof of Todai-ji's great gate." }
  - { name: Nara National Museum, is: museum, area: Nara Park, at: [34.6836, 135.8365], fame: 3, minutes: 80, tags: [art, religion], setting: indoor, price: 1, hours: "Tu-Su 09:30-17:00; Dec 28-Jan 1 off", kids: dull,
      why: "Buddhist art without the gloom", about: "Works lent by temples can be seen here at close range." }
  - { name: Naramachi lanes, is: quarter, area: Naramachi, at: [34.6770, 135.8303], fame: 3, minutes: 60, tags: [architecture, shopping], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Red cloth monkeys under the eaves", about: "Long narrow town houses now sell ink, linen and sake." }
  - { name: Toshodai-ji, is: temple, area: Nishinokyo, at: [34.6755, 135.7848], fame: 3, minutes: 60, tags: [religion, architecture], setting: outdoor, price: 1, hours: "08:30-17:00",
      why: "A blind monk's temple and moss grove", about: "Ganjin founded it in 759 after six attempts to sail from China." }
  - { name: Mount Wakakusa, is: hike, area: Nara Park, at: [34.6870, 135.8475], fame: 3, minutes: 90, tags: [views, nature], setting: outdoor, price: 1, hours: "Mar 22-Dec 7 09:00-17:00", effort: hard,
      why: "A bare grass hill above the roofs", about: "The whole slope is set alight each January." }
  - { name: Sarusawa Pond, is: viewpoint, area: Naramachi, at: [34.6815, 135.8310], fame: 2, minutes: 25, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Willows and lamplight after the crowds", about: "Dug in 749 for the ritual release of fish." }
eateries:
  - { name: Hiraso, area: Naramachi, at: [34.6803, 135.8305], cuisine: [sushi], price: 2, serves: [lunch, dinner], hours: "Tu-Su 11:30-20:00", why: "Persimmon-leaf sushi and tea porridge" }
  - { name: Nakatanidou, area: Naramachi, at: [34.6820, 135.8288], cuisine: [desserts], price: 1, serves: [snack], diets: [vegetarian, vegan], hours: "10:00-18:00", kids: great, why: "Mochi pounded at alarming speed" }
  - { name: Shizuka Koen-ten, area: Nara Park, at: [34.6847, 135.8360], cuisine: [japanese], price: 2, serves: [lunch], hours: "We-Mo 11:00-15:00", why: "Rice cooked to order in an iron pot" }
  - { name: Edogawa Naramachi, area: Naramachi, at: [34.6790, 135.8290], cuisine: [japanese], price: 3, serves: [lunch, dinner], hours: "11:00-15:00,17:00-21:00", why: "Eel in a kimono merchant's house" }
