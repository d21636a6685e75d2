name: Chiang Mai
aka: [Chiangmai, Chiengmai]
depth: full
country: TH
region: asia
timeZone: Asia/Bangkok
at: [18.7880, 98.9900]
categories: [city, adventure]
tagline: Teak temples below forested peaks
expect: >-
  Chiang Mai was the capital of the Lanna kingdom, and its square moat still holds dozens of monasteries among guesthouses and coffee shops.
  Forest trails start at the edge of town, with waterfalls, elephants and Thailand's highest mountain a drive away.
  Crop and forest fires make the air hazardous from about mid-February to April. Cover shoulders and knees at temples, a few of whose buildings are closed to women.
highlights:
  - The gold chedi on Doi Suthep
  - A bowl of khao soi at lunchtime
  - The Sunday market through the old city
  - The Monk's Trail to Wat Pha Lat
  - Cloud forest on Doi Inthanon
bestMonths: [11, 12, 1]
nights: [3, 5]
climate:
  highC: [30, 33, 35, 37, 35, 33, 32, 32, 32, 32, 31, 29]
  lowC: [15, 17, 20, 23, 24, 24, 24, 24, 23, 22, 20, 16]
  rainDays: [1, 1, 2, 5, 12, 13, 15, 18, 15, 9, 3, 1]
transport:
  mode: taxi
  kmh: 24
  accessMinutes: 8
  advice: >-
    The old city is about 1.6 kilometres across and easy on foot. Beyond it use Grab or Bolt, or flag down a red songthaew and agree the fare.
    Shared trucks climb Doi Suthep from outside the zoo. Police check scooter riders for helmets and an international motorcycle permit.
  links:
    - [Doi Suthep, Old City, taxi, 45]
    - [Doi Suthep, Nimman, taxi, 35]
    - [Doi Suthep, Suthep foothills, taxi, 30]
    - [Doi Suthep, Riverside, taxi, 55]
    - [Doi Suthep, Wua Lai, taxi, 50]
    - [Doi Suthep, Mae Hia, taxi, 55]
    - [Doi Suthep, Chang Phueak, taxi, 40]
    - [Doi Pui, Doi Suthep, taxi, 25]
    - [Doi Pui, Old City, taxi, 65]
    - [Doi Pui, Nimman, taxi, 55]
    - [Doi Pui, Suthep foothills, taxi, 50]
    - [Doi Pui, Riverside, taxi, 75]
    - [Doi Pui, Wua Lai, taxi, 70]
    - [Doi Pui, Mae Hia, taxi, 75]
    - [Doi Pui, Chang Phueak, taxi, 60]
areas:
  - { name: Old City, at: [18.7885, 98.9860], stay: true, about: "Low-rise lanes and temples inside the moat." }
  - { name: Nimman, aka: [Nimmanhaemin], at: [18.7980, 98.9680], stay: true, about: "Cafés and flats near the university, under the flight path." }
  - { name: Riverside, aka: [Wat Ket, Chang Khlan], at: [18.7880, 99.0020], stay: true, about: "Markets and teak traders' houses on both banks of the Ping." }
  - { name: Wua Lai, at: [18.7780, 98.9840], about: "The silversmiths' quarter outside the south gate." }
  - { name: Chang Phueak, aka: [Santitham], at: [18.8070, 98.9820], about: "Everyday neighbourhoods north of the moat." }
  - { name: Suthep foothills, at: [18.7940, 98.9470], about: "Forest monasteries and studios where the streets run out." }
  - { name: Doi Suthep, at: [18.8050, 98.9215], about: "The city's holy mountain, up 11 kilometres of bends." }
  - { name: Doi Pui, at: [18.8110, 98.8910], about: "The higher, cooler ridge beyond the temple." }
  - { name: Mae Hia, at: [18.7500, 98.9220], about: "Parkland south-west of the airport." }
  - { name: Saraphi, at: [18.7490, 99.0020], about: "Longan orchards along an old course of the river." }
  - { name: San Kamphaeng, at: [18.7650, 99.0780], about: "A road of craft workshops running east." }
  - { name: Don Kaeo, at: [18.8670, 98.9410], about: "Army land and rice fields on the way to Mae Rim." }
hubs:
  - { name: Chiang Mai International Airport, is: airport, code: CNX, at: [18.7690, 98.9680], by: taxi, minutes: 20, how: "Desks in arrivals sell fixed-fare taxi rides to the centre." }
  - { name: Chiang Mai railway station, is: station, at: [18.7838, 99.0168], by: taxi, minutes: 15, how: "Red trucks meet the sleepers from Bangkok." }
  - { name: Arcade Bus Terminal, is: coach, at: [18.8003, 99.0175], by: taxi, minutes: 20, how: "Coaches from Chiang Rai, Pai and Bangkok stop here; go on by Grab or songthaew." }
dishes:
  - { name: khao soi, for: meal, about: "Soft and crisp egg noodles in coconut curry, with lime, shallots and pickled greens." }
  - { name: sai ua, for: snack, about: "A coiled pork sausage packed with lemongrass and lime leaf." }
  - { name: nam prik num, for: meal, about: "Roast green chilli dip, scooped up with sticky rice and pork crackling." }
  - { name: gaeng hang lay, for: meal, about: "A mild pork belly curry with ginger and tamarind, borrowed from Burma." }
  - { name: khanom jeen nam ngiao, for: meal, about: "Rice noodles in a tomato and pork broth with dried kapok flowers." }
  - { name: khanom krok, for: snack, diets: [vegetarian, vegan], about: "Little coconut puddings cooked in a dimpled pan." }
sights:
  - { name: Wat Phra That Doi Suthep, aka: [Doi Suthep temple], is: temple, area: Doi Suthep, at: [18.8049, 98.9217], fame: 5, minutes: 90, tags: [religion, views, architecture], setting: outdoor, price: 1, hours: "06:00-19:00", best: morning, effort: moderate,
      why: "A gold chedi above the whole valley", about: "A serpent staircase of 306 steps climbs to the spot that a white elephant chose for a relic.", tip: "A small cable lift saves the stairs." }
  - { name: Wat Chedi Luang, is: temple, area: Old City, at: [18.7870, 98.9868], fame: 5, minutes: 55, tags: [history, religion, architecture], setting: outdoor, price: 1, hours: "06:00-20:00",
      why: "The great stupa that a quake broke", about: "Once about 80 metres tall, it housed the Emerald Buddha until its top fell in 1545.", tip: "Novices at the Monk Chat tables welcome questions in English." }
  - { name: Wat Phra Singh, is: temple, area: Old City, at: [18.7885, 98.9820], fame: 5, minutes: 50, tags: [religion, art, architecture], setting: mixed, price: 1, hours: "08:00-18:00",
      why: "Lanna murals and the Lion Buddha", about: "The small Lai Kham hall is painted with townspeople smoking, flirting and showing their tattoos." }
  - { name: Sunday Walking Street, is: market, area: Old City, at: [18.7880, 98.9905], fame: 4, minutes: 110, tags: [shopping, food, music], setting: outdoor, price: 0, hours: "Su 16:30-22:30", best: evening,
      why: "A kilometre of crafts and snacks", about: "Ratchadamnoen Road closes to traffic, and its temple yards become food courts." }
  - { name: "Monk's Trail to Wat Pha Lat", aka: [Wat Pha Lat], is: hike, area: Suthep foothills, at: [18.7985, 98.9425], fame: 4, minutes: 130, tags: [nature, religion, adventure], setting: outdoor, price: 1, hours: "06:30-17:00", best: morning, effort: moderate,
      why: "Walk up to a temple on a waterfall", about: "A rocky forest path reaches mossy shrines in about 45 minutes; a park fee may be collected." }
  - { name: Night Bazaar, aka: [Chiang Mai Night Bazaar], is: market, area: Riverside, at: [18.7853, 99.0004], fame: 4, minutes: 80, tags: [shopping, food], setting: mixed, price: 0, hours: "18:00-23:00", best: evening,
      why: "Souvenirs every night of the week", about: "Pavement stalls on Chang Khlan Road lead to the Kalare and Anusarn food yards." }
  - { name: Tha Phae Gate, is: landmark, area: Old City, at: [18.7877, 98.9933], fame: 4, minutes: 20, tags: [history], setting: outdoor, price: 0, hours: "24/7",
      why: "The old city's front door", about: "A rebuilt length of brick wall, on the square where festivals begin." }
  - { name: Warorot Market, aka: [Kad Luang], is: market, area: Riverside, at: [18.7902, 99.0005], fame: 4, minutes: 65, tags: [food, shopping, local-life], setting: indoor, price: 0, hours: "06:00-17:30", best: morning,
      why: "Sausage, dried longan and indigo", about: "Three galleried floors, with Hmong cloth in the side lanes and flowers along the river." }
  - { name: Wat Umong, is: temple, area: Suthep foothills, at: [18.7833, 98.9513], fame: 4, minutes: 60, tags: [religion, nature, history], setting: mixed, price: 1, hours: "06:00-17:00", kids: great,
      why: "Shrines in brick tunnels", about: "A wooded monastery with proverbs nailed to the trees and a pond full of catfish." }
  - { name: Wat Chiang Man, is: temple, area: Old City, at: [18.7938, 98.9893], fame: 3, minutes: 35, tags: [religion, history], setting: mixed, price: 0, hours: "08:00-17:00",
      why: "The city's first temple, from 1296", about: "Fifteen stucco elephants carry its chedi, and a side hall guards a tiny crystal Buddha." }
  - { name: Wat Sri Suphan, aka: [Silver Temple], is: temple, area: Wua Lai, at: [18.7787, 98.9835], fame: 3, minutes: 40, tags: [art, religion], setting: mixed, price: 1, hours: "07:00-18:00; Sa 07:00-21:00",
      why: "A hall sheathed in beaten metal", about: "Local smiths embossed every surface and can be watched at work.", tip: "Women may see the ordination hall only from outside." }
  - { name: Wat Suan Dok, is: temple, area: Nimman, at: [18.7882, 98.9677], fame: 3, minutes: 40, tags: [religion, history], setting: outdoor, price: 0, hours: "06:00-20:00", best: sunset,
      why: "A field of white royal tombs", about: "The ashes of Chiang Mai's princes lie beside a gilded bell-shaped stupa." }
  - { name: Saturday Walking Street, aka: [Wua Lai Walking Street], is: market, area: Wua Lai, at: [18.7800, 98.9865], fame: 3, minutes: 90, tags: [shopping, food], setting: outdoor, price: 0, hours: "Sa 17:00-22:30", best: evening,
      why: "Silver and grilled things on sticks", about: "A slightly smaller cousin of the Sunday market, with blind musicians down the middle of the road." }
  - { name: Nimmanhaemin Road, aka: [One Nimman], is: quarter, area: Nimman, at: [18.7998, 98.9680], fame: 3, minutes: 80, tags: [shopping, food], setting: mixed, price: 0, hours: "10:00-22:00",
      why: "Coffee grown in the nearby hills", about: "Numbered lanes of roasters and design shops lead off from a brick arcade with a clock tower." }
  - { name: Wat Lok Moli, aka: [Wat Lok Molee], is: temple, area: Old City, at: [18.7963, 98.9826], fame: 3, minutes: 30, tags: [religion, architecture], setting: mixed, price: 0, hours: "06:00-18:00",
      why: "Dark timber and a bare brick chedi", about: "Worshippers winch water up the 16th-century stupa in a bird-shaped vessel." }
  - { name: Wat Phan Tao, is: temple, area: Old City, at: [18.7877, 98.9877], fame: 3, minutes: 20, tags: [architecture, religion], setting: mixed, price: 0, hours: "08:00-17:00",
      why: "A prince's teak hall, reused", about: "A mirrored peacock stands over the door of one of the last all-wood viharns." }
  - { name: Lanna Folklife Museum, aka: [Lanna Folklife Centre], is: museum, area: Old City, at: [18.7903, 98.9884], fame: 3, minutes: 55, tags: [history, art], setting: indoor, price: 1, hours: "We-Su 08:30-16:30",
      why: "A key to what you see in temples", about: "Offerings, banners, murals and weaving are explained in the old courthouse." }
  - { name: City Arts and Cultural Centre, aka: [Three Kings Monument], is: museum, area: Old City, at: [18.7902, 98.9868], fame: 2, minutes: 55, tags: [history], setting: indoor, price: 1, hours: "We-Su 08:30-16:30",
      why: "Seven centuries in dioramas", about: "The provincial hall of the 1920s stands behind a statue of the three founding kings." }
  - { name: MAIIAM Contemporary Art Museum, aka: [MAIIAM], is: gallery, area: San Kamphaeng, at: [18.7597, 99.0925], fame: 3, minutes: 75, tags: [art], setting: indoor, price: 1, hours: "Fr-Mo 10:00-18:00",
      why: "Outspoken Thai art behind mirrors", about: "A family collection in a warehouse faced with thousands of reflecting tiles." }
  - { name: Baan Kang Wat, is: shop, area: Suthep foothills, at: [18.7766, 98.9484], fame: 3, minutes: 70, tags: [art, shopping], setting: mixed, price: 0, hours: "Tu-Su 10:00-18:00", kids: great,
      why: "Paint a pot or bind a notebook", about: "Makers' wooden studios circle a small grass amphitheatre." }
  - { name: Jing Jai Market, is: market, area: Chang Phueak, at: [18.8065, 98.9957], fame: 3, minutes: 80, tags: [food, shopping], setting: outdoor, price: 0, hours: "Sa,Su 06:30-14:00", best: morning,
      why: "Weekend breakfast under rain trees", about: "Organic growers and clothes makers sell their own goods." }
  - { name: Royal Park Rajapruek, is: garden, area: Mae Hia, at: [18.7480, 98.9260], fame: 3, minutes: 120, tags: [nature, architecture], setting: outdoor, price: 1, hours: "08:00-18:00", kids: great,
      why: "Orchids and a gilded pavilion", about: "The grounds of a 2006 flower expo are big enough to need the shuttle or a bicycle." }
  - { name: Wat Phra That Doi Kham, is: temple, area: Mae Hia, at: [18.7595, 98.9187], fame: 3, minutes: 50, tags: [religion, views, local-life], setting: outdoor, price: 0, hours: "06:00-17:30",
      why: "Jasmine heaped up for granted wishes", about: "Lottery sellers line the way to a hilltop with a 17-metre seated Buddha." }
  - { name: Wat Chet Yot, aka: [Wat Jed Yod], is: temple, area: Chang Phueak, at: [18.8090, 98.9722], fame: 3, minutes: 40, tags: [history, religion, art], setting: outdoor, price: 0, hours: "07:00-18:00",
      why: "Seven spires copied from Bodh Gaya", about: "Stucco deities float on the walls of a shrine that hosted a Buddhist council in 1477." }
  - { name: North Gate Jazz Co-Op, is: nightlife, area: Old City, at: [18.7952, 98.9870], fame: 3, minutes: 90, tags: [music, nightlife], setting: mixed, price: 1, hours: "19:30-24:00", best: evening, kids: no,
      why: "Jam sessions that fill the pavement", about: "An open-fronted shophouse by the moat, with an open stage on Tuesdays." }
  - { name: Wiang Kum Kam, is: ruins, area: Saraphi, at: [18.7490, 99.0020], fame: 2, minutes: 90, tags: [history], setting: outdoor, price: 1, hours: "08:00-17:00",
      why: "An earlier capital dug out of silt", about: "Brick temple bases lie scattered among houses, toured by tram or bicycle." }
  - { name: Bhubing Palace gardens, aka: [Bhubing Palace], is: garden, area: Doi Pui, at: [18.8055, 98.8990], fame: 2, minutes: 70, tags: [nature], setting: outdoor, price: 1, hours: "08:30-15:30; Jan-Mar off", effort: moderate,
      why: "Roses at the royal winter house", about: "Ferns and giant bamboo grow at 1,400 metres; the dress code is as strict as a temple's." }
  - { name: Doi Pui Hmong Village, is: quarter, area: Doi Pui, at: [18.8165, 98.8835], fame: 2, minutes: 65, tags: [shopping, local-life, views], setting: outdoor, price: 1, hours: "08:30-17:00", effort: moderate,
      why: "Embroidery stalls and flower terraces", about: "A former opium-growing settlement that now lives on visitors and coffee." }
  - { name: Huay Tung Tao Lake, aka: [Huay Tueng Thao], is: nature, area: Don Kaeo, at: [18.8675, 98.9405], fame: 2, minutes: 110, tags: [nature, local-life], setting: outdoor, price: 1, hours: "07:00-18:00", kids: great,
      why: "Bamboo huts and giant straw gorillas", about: "Families laze over grilled fish at the edge of a reservoir below the mountain." }
  - { name: Bo Sang Umbrella Centre, aka: [Bo Sang], is: shop, area: San Kamphaeng, at: [18.7648, 99.0815], fame: 2, minutes: 50, tags: [art, shopping], setting: mixed, price: 0, hours: "08:30-16:30", kids: great,
      why: "Paper parasols made step by step", about: "Workers split bamboo and paste mulberry paper, and painters will decorate whatever you hand them." }
  - { name: Huay Kaew Waterfall, is: nature, area: Suthep foothills, at: [18.8118, 98.9443], fame: 2, minutes: 45, tags: [nature], setting: outdoor, price: 1, hours: "08:00-16:30",
      why: "Rock pools ten minutes from Nimman", about: "A broad cascade at the start of the mountain road, reduced to a trickle by March." }
  - { name: Chiang Mai Zoo, is: zoo, area: Suthep foothills, at: [18.8103, 98.9478], fame: 2, minutes: 160, tags: [animals], setting: outdoor, price: 1, hours: "08:00-17:00", kids: great, effort: moderate,
      why: "Hippos and giraffes on a hillside", about: "The enclosures are far apart, so buy the shuttle ticket; there are no longer pandas." }
  - { name: Chiang Mai National Museum, is: museum, area: Chang Phueak, at: [18.8115, 98.9765], fame: 2, minutes: 60, tags: [history, art], setting: indoor, price: 1, hours: "We-Su 09:00-16:00", kids: dull,
      why: "Northern bronzes and kiln wares", about: "A colossal Buddha head is the chief piece in a quiet survey of Lanna art." }
  - { name: Mae Ping River cruise, is: boat, area: Riverside, at: [18.7805, 99.0050], fame: 2, minutes: 120, tags: [views, nature], setting: outdoor, price: 2, hours: "09:00-17:00",
      why: "Upstream to a herb garden", about: "Roofed boats leave from the landing behind Wat Chai Mongkhon." }
  - { name: Wat Ket Karam, is: temple, area: Riverside, at: [18.7922, 99.0028], fame: 2, minutes: 45, tags: [history, religion, shopping], setting: mixed, price: 0, hours: "08:00-17:00",
      why: "The temple of the old river port", about: "Chinese touches on its halls recall the merchants whose wooden shops line the road outside." }
  - { name: Chiang Mai Gate Market, is: market, area: Old City, at: [18.7816, 98.9885], fame: 2, minutes: 35, tags: [food, local-life], setting: mixed, price: 0, hours: "05:00-12:00,17:00-23:00", best: morning,
      why: "Alms rounds and bagged curries", about: "A neighbourhood market at dawn that gives way to supper carts at dusk." }
  - { name: Thapae Boxing Stadium, is: show, area: Old City, at: [18.7888, 98.9925], fame: 2, minutes: 120, tags: [sport, nightlife], setting: indoor, price: 2, hours: "Mo-Sa 21:00-23:30", best: evening, kids: dull,
      why: "Muay Thai from a few feet away", about: "Young locals and visiting trainees fight in a ring surrounded by bars." }
  - { name: Wat Buppharam, is: temple, area: Riverside, at: [18.7880, 98.9982], fame: 2, minutes: 25, tags: [religion, architecture], setting: mixed, price: 1, hours: "07:00-18:00",
      why: "Burmese stucco and a Donald Duck", about: "A small old wooden hall stands in a garden of odd statues on Tha Phae Road." }
  - { name: Buak Hard Park, aka: [Nong Buak Haad], is: park, area: Old City, at: [18.7823, 98.9793], fame: 1, minutes: 35, tags: [nature, local-life], setting: outdoor, price: 0, hours: "05:00-21:00", kids: great,
      why: "Mats and a playground by the ponds", about: "The only real park within the moat fills its south-west corner." }
  - { name: Ang Kaew Reservoir, is: park, area: Suthep foothills, at: [18.8062, 98.9505], fame: 2, minutes: 45, tags: [views, nature], setting: outdoor, price: 0, hours: "06:00-20:00", best: sunset,
      why: "Dusk with the mountain reflected", about: "Students stroll along the dam on the university campus." }
  - { name: Lanna Traditional House Museum, is: museum, area: Nimman, at: [18.8015, 98.9640], fame: 2, minutes: 55, tags: [architecture, history], setting: outdoor, price: 1, hours: "Tu-Fr 08:30-16:30",
      why: "Stilt homes and rice barns", about: "The university has re-erected a dozen timber buildings from around the north." }
eateries:
  - { name: Khao Soi Khun Yai, area: Old City, at: [18.7954, 98.9832], cuisine: [northern-thai, noodles], price: 1, serves: [lunch], hours: "Mo-Sa 10:00-14:00", why: "Grandma's curry noodles, gone by two" }
  - { name: Huen Phen, area: Old City, at: [18.7858, 98.9850], cuisine: [northern-thai], price: 2, serves: [lunch, dinner], hours: "08:30-16:00,17:00-22:00", why: "Hang lay curry among antiques" }
  - { name: SP Chicken, area: Old City, at: [18.7875, 98.9810], cuisine: [isan], price: 1, serves: [lunch], hours: "10:00-17:00", kids: great, why: "Small birds stuffed with garlic" }
  - { name: Kiat Ocha, area: Old City, at: [18.7897, 98.9863], cuisine: [hainanese], price: 1, serves: [breakfast, lunch], hours: "06:30-14:30", why: "Chicken rice and pork satay" }
  - { name: The House by Ginger, area: Old City, at: [18.7930, 98.9932], cuisine: [thai], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-22:00", why: "Thai sharing plates in a 1930s villa" }
  - { name: Khao Kha Moo Chang Phueak, area: Old City, at: [18.7960, 98.9855], cuisine: [thai], price: 1, serves: [dinner], hours: "17:00-24:00", why: "Pork leg from the cowboy-hat stall" }
  - { name: Aroon Rai, area: Old City, at: [18.7860, 98.9935], cuisine: [northern-thai], price: 1, serves: [lunch, dinner], hours: "Mo-Sa 12:00-21:00", why: "Plain moat-side curries since 1957" }
  - { name: Khao Soi Mae Sai, area: Nimman, at: [18.7996, 98.9752], cuisine: [northern-thai, noodles], price: 1, serves: [breakfast, lunch], hours: "Mo-Sa 08:00-16:00", why: "A spicier bowl in Santitham" }
  - { name: Tong Tem Toh, area: Nimman, at: [18.7966, 98.9678], cuisine: [northern-thai], price: 2, serves: [lunch, dinner], hours: "11:00-21:00", why: "Chilli dips and grilled pork on Soi 13" }
  - { name: Huen Muan Jai, area: Nimman, at: [18.7998, 98.9757], cuisine: [northern-thai], price: 2, serves: [lunch, dinner], hours: "Th-Tu 11:00-15:00,17:00-21:00", why: "Jackfruit salad in a teak house" }
  - { name: Cherng Doi Roast Chicken, area: Nimman, at: [18.7991, 98.9661], cuisine: [isan], price: 1, serves: [lunch, dinner], hours: "Tu-Su 11:00-20:00", why: "Crisp skin and tamarind sauce" }
  - { name: Anchan Vegetarian, area: Nimman, at: [18.7966, 98.9655], cuisine: [thai], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "Mo-Sa 11:30-20:15", why: "Thai curries with no fish sauce" }
  - { name: Ristr8to, area: Nimman, at: [18.7992, 98.9685], cuisine: [cafe], price: 1, serves: [snack], hours: "08:00-16:30", why: "Flat whites by latte-art champions" }
  - { name: Khao Soi Islam, area: Riverside, at: [18.7867, 99.0013], cuisine: [thai-muslim, noodles], price: 1, serves: [breakfast, lunch], diets: [halal], hours: "Sa-Th 08:00-16:00", why: "The Yunnanese version, by the mosque" }
  - { name: Khao Soi Lamduan Faham, area: Riverside, at: [18.8030, 99.0055], cuisine: [northern-thai, noodles], price: 1, serves: [lunch], hours: "08:30-15:30", why: "Pork khao soi for eighty years" }
  - { name: The Good View, area: Riverside, at: [18.7905, 99.0038], cuisine: [thai], price: 2, serves: [dinner], hours: "17:00-24:00", why: "Whole fish and bands by the Ping" }
  - { name: The Gallery, area: Riverside, at: [18.7915, 99.0030], cuisine: [thai], price: 3, serves: [lunch, dinner], hours: "12:00-22:00", why: "A river garden behind an 1892 shop" }
  - { name: Whole Earth, area: Riverside, at: [18.7810, 99.0008], cuisine: [thai, indian], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "11:00-22:00", why: "Shoes off for Thai and Indian dishes" }
dayTrips:
  - { name: Doi Inthanon, aka: [Doi Inthanon National Park], at: [18.5550, 98.5200], by: car, minutes: 120, around: car,
      how: "Hire a driver or join a minibus tour, and take a warm layer for the top.", about: "A national park around Thailand's highest mountain, 2,565 metres up.",
      sights: [
        { name: Royal Twin Pagodas, is: viewpoint, at: [18.5535, 98.4800], fame: 4, minutes: 60, tags: [views, religion], setting: outdoor, price: 1, hours: "08:00-17:00",
          why: "Flower gardens above the clouds", about: "The air force built the pair for the 60th birthdays of King Bhumibol and Queen Sirikit." },
        { name: Ang Ka Nature Trail, is: nature, at: [18.5885, 98.4865], fame: 4, minutes: 45, tags: [nature], setting: outdoor, price: 1, hours: "07:00-17:00", kids: great,
          why: "A mossy boardwalk at the summit", about: "A short loop through a bog with rhododendrons and sunbirds." },
        { name: Wachirathan Waterfall, is: nature, at: [18.5420, 98.5985], fame: 3, minutes: 35, tags: [nature], setting: outdoor, price: 0, hours: "08:00-17:00",
          why: "Rainbows in drenching spray", about: "The park's most forceful fall is a few steps from its car park." },
        { name: Kew Mae Pan Trail, is: hike, at: [18.5562, 98.4822], fame: 3, minutes: 140, tags: [adventure, nature, views], setting: outdoor, price: 1, hours: "Nov-May 06:00-16:00", effort: moderate,
          why: "A ridge walk with a Hmong guide", about: "Three kilometres of cloud forest and open grassland along an escarpment." } ] }
  - { name: Mae Taeng, at: [19.1500, 98.9600], by: car, minutes: 80, around: car,
      how: "The elephant park collects from hotels; add the waterfall only if you have your own driver.", about: "River valleys north of the city, home to many of its elephants.",
      sights: [
        { name: Elephant Nature Park, is: activity, at: [19.2160, 98.8615], fame: 5, minutes: 210, tags: [animals, nature], setting: outdoor, price: 4, hours: "09:00-12:45,13:30-17:15", kids: great, book: required,
          why: "Rescued elephants, and no riding", about: "Guides walk you among animals retired from logging and trekking.", tip: "Places go weeks ahead, and a vegetarian lunch is included." },
        { name: Bua Tong Sticky Waterfall, aka: [Sticky Waterfall], is: nature, at: [19.0695, 99.0793], fame: 4, minutes: 95, tags: [adventure, nature], setting: outdoor, price: 0, hours: "08:30-16:30", kids: great, effort: moderate,
          why: "Climb a waterfall in bare feet", about: "Mineral deposits make the cream-coloured rock grip like pumice." } ] }
  - { name: Mae Sa valley, aka: [Mae Rim], at: [18.9000, 98.8600], by: car, minutes: 50, around: car,
      how: "Keep a taxi or songthaew for the day, since return rides are scarce.", about: "A winding road of gardens and hill farms behind Doi Suthep.",
      sights: [
        { name: Queen Sirikit Botanic Garden, is: garden, at: [18.8965, 98.8600], fame: 3, minutes: 135, tags: [nature, views], setting: mixed, price: 1, hours: "08:30-16:30", kids: great,
          why: "A steel walkway through the canopy", about: "Glasshouses of pitcher plants and water lilies stand high on a mountainside." },
        { name: Mon Jam, aka: [Mon Cham], is: viewpoint, at: [18.9360, 98.8225], fame: 3, minutes: 65, tags: [views, nature], setting: outdoor, price: 1, hours: "07:00-18:00",
          why: "Strawberry terraces along a ridge", about: "Hmong farms and flower fields, at their brightest from November to February.", daylight: true },
        { name: Mae Sa Waterfall, is: nature, at: [18.9063, 98.8972], fame: 2, minutes: 75, tags: [nature], setting: outdoor, price: 1, hours: "08:30-16:30", effort: moderate,
          why: "Ten cascades on one forest path", about: "Picnickers settle by the lower tiers and leave the upper ones quiet." } ] }
