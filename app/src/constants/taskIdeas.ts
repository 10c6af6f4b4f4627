import type { Category } from '@chores/core';

type Suggestion = readonly [title: string, points: number, weekdays: number[]];
type Suggestions = Record<Category, Suggestion[]>;

const DAILY = [1, 2, 3, 4, 5, 6, 7];
const SCHOOL_DAYS = [1, 2, 3, 4, 5];
const SCHOOL_NIGHTS = [1, 2, 3, 4, 7];
const WEEKENDS = [6, 7];
const MON_WED_FRI = [1, 3, 5];
const TUE_THU = [2, 4];
const WEDNESDAY = [3];
const FRIDAY = [5];
const SATURDAY = [6];
const SUNDAY = [7];

/** Things done beside an adult, in a few minutes. */
export const AGES_3_TO_5: Suggestions = {
  chore: [
    ['Put toys back in their box', 5, DAILY],
    ['Put dirty clothes in the basket', 3, DAILY],
    ['Carry your plate to the kitchen', 3, DAILY],
    ['Put spoons and napkins on the table', 5, DAILY],
    ['Put books back on the shelf', 3, MON_WED_FRI],
    ['Match the clean socks', 5, SATURDAY],
    ['Water a plant', 5, TUE_THU],
    ['Line up the shoes by the door', 3, MON_WED_FRI],
    ['Help fill the pet’s bowl', 5, DAILY],
    ['Wipe your place at the table', 3, DAILY],
    ['Help unpack the shopping', 5, SATURDAY],
    ['Dust a low shelf', 5, SUNDAY],
  ],
  learning: [
    ['Look at a picture book together', 5, DAILY],
    ['Count to twenty', 3, MON_WED_FRI],
    ['Practise writing your name', 5, TUE_THU],
    ['Finish a jigsaw', 5, WEEKENDS],
    ['Draw a picture and tell its story', 5, WEEKENDS],
    ['Spot the letter of the day', 3, SCHOOL_DAYS],
    ['Sort things by colour or shape', 3, TUE_THU],
    ['Sing a song or say a rhyme', 3, MON_WED_FRI],
    ['Cut along a line with safety scissors', 5, WEDNESDAY],
    ['Build a tower of ten blocks', 3, SATURDAY],
    ['Name three things you see on a walk', 5, SUNDAY],
    ['Say the days of the week', 3, TUE_THU],
  ],
  routine: [
    ['Brush teeth in the morning', 3, DAILY],
    ['Brush teeth before bed', 3, DAILY],
    ['Get dressed by yourself', 5, DAILY],
    ['Wash hands before meals', 3, DAILY],
    ['Put on your own shoes', 3, SCHOOL_DAYS],
    ['Hang up your coat', 3, SCHOOL_DAYS],
    ['Get into pyjamas', 3, DAILY],
    ['Brush your hair', 3, DAILY],
    ['Choose tomorrow’s clothes', 3, SCHOOL_NIGHTS],
    ['Have a bath and wash your face', 5, MON_WED_FRI],
    ['Settle down after the bedtime story', 5, DAILY],
    ['Tell the best bit of your day', 3, DAILY],
  ],
};

/** Short jobs done alone, and the first school habits. */
export const AGES_6_TO_8: Suggestions = {
  chore: [
    ['Make your bed', 5, DAILY],
    ['Set the table', 5, DAILY],
    ['Clear the table', 5, DAILY],
    ['Tidy your room', 15, SATURDAY],
    ['Feed the pet', 5, DAILY],
    ['Put your clean clothes away', 10, TUE_THU],
    ['Water the plants', 5, WEDNESDAY],
    ['Sort the recycling', 10, SUNDAY],
    ['Sweep under the table', 10, MON_WED_FRI],
    ['Fold the towels', 10, SATURDAY],
    ['Put the cutlery away', 5, SCHOOL_DAYS],
    ['Empty the waste-paper baskets', 10, FRIDAY],
  ],
  learning: [
    ['Read aloud for 10 minutes', 10, DAILY],
    ['Do your homework', 10, SCHOOL_DAYS],
    ['Practise this week’s spellings', 10, TUE_THU],
    ['Do ten sums', 10, MON_WED_FRI],
    ['Write three neat sentences', 10, TUE_THU],
    ['Practise an instrument for 10 minutes', 10, MON_WED_FRI],
    ['Practise telling the time', 5, WEEKENDS],
    ['Count out coins for the shopping', 5, SATURDAY],
    ['Learn a fact about an animal', 5, SUNDAY],
    ['Write a card to someone in the family', 15, SUNDAY],
    ['Find a country on the map', 5, WEDNESDAY],
    ['Practise tying your laces', 5, WEEKENDS],
  ],
  routine: [
    ['Brush teeth in the morning', 3, DAILY],
    ['Brush teeth before bed', 3, DAILY],
    ['Be dressed before breakfast', 5, SCHOOL_DAYS],
    ['Pack your school bag', 5, SCHOOL_NIGHTS],
    ['Empty your lunch box', 5, SCHOOL_DAYS],
    ['Put your coat and shoes away', 3, SCHOOL_DAYS],
    ['Lay out tomorrow’s clothes', 5, SCHOOL_NIGHTS],
    ['Have a bath or shower', 5, MON_WED_FRI],
    ['Play outside for 30 minutes', 5, DAILY],
    ['Fill your water bottle', 3, SCHOOL_DAYS],
    ['Turn screens off when time is up', 5, DAILY],
    ['Be in bed on time', 5, DAILY],
  ],
};

/** Whole jobs for the household, and planning ahead. */
export const AGES_9_TO_12: Suggestions = {
  chore: [
    ['Empty the dishwasher', 10, DAILY],
    ['Take out the rubbish', 10, TUE_THU],
    ['Vacuum your room', 20, SATURDAY],
    ['Make your bed', 5, DAILY],
    ['Fold and put away your laundry', 15, WEDNESDAY],
    ['Wipe the kitchen counters', 10, SCHOOL_DAYS],
    ['Change your bed sheets', 20, SUNDAY],
    ['Help cook dinner', 20, TUE_THU],
    ['Clean the bathroom sink', 15, SATURDAY],
    ['Give the pet food and fresh water', 5, DAILY],
    ['Put the shopping away', 10, SATURDAY],
    ['Rake or weed the garden', 25, SUNDAY],
  ],
  learning: [
    ['Read for 20 minutes', 10, DAILY],
    ['Finish your homework', 15, SCHOOL_DAYS],
    ['Practise times tables', 10, MON_WED_FRI],
    ['Learn ten words in another language', 10, TUE_THU],
    ['Practise an instrument for 20 minutes', 15, SCHOOL_DAYS],
    ['Practise touch typing', 10, TUE_THU],
    ['Write a page in your journal', 10, WEEKENDS],
    ['Go over what you learned this week', 15, FRIDAY],
    ['Explain a news story at dinner', 10, SUNDAY],
    ['Follow a recipe from start to finish', 25, SATURDAY],
    ['Try a science experiment', 20, SUNDAY],
    ['Solve a logic or coding puzzle', 10, WEDNESDAY],
  ],
  routine: [
    ['Get up with your own alarm', 5, SCHOOL_DAYS],
    ['Brush teeth morning and night', 5, DAILY],
    ['Pack your bag from the timetable', 5, SCHOOL_NIGHTS],
    ['Make your own breakfast', 5, SCHOOL_DAYS],
    ['Pack your own lunch', 10, SCHOOL_NIGHTS],
    ['Shower without a reminder', 5, DAILY],
    ['Leave for school on time', 5, SCHOOL_DAYS],
    ['Be active for 30 minutes', 10, DAILY],
    ['Clear your desk', 5, FRIDAY],
    ['Get your sports kit ready', 5, TUE_THU],
    ['Put screens away an hour before bed', 10, DAILY],
    ['Do something kind for someone', 10, WEEKENDS],
  ],
};

/** Skills for living on one’s own. */
export const AGES_13_UP: Suggestions = {
  chore: [
    ['Cook dinner for the family', 40, WEDNESDAY],
    ['Wash and dry your own laundry', 25, SATURDAY],
    ['Wash up after dinner', 15, MON_WED_FRI],
    ['Clean the bathroom', 35, SATURDAY],
    ['Vacuum the shared rooms', 25, SUNDAY],
    ['Take the bins out', 10, TUE_THU],
    ['Walk the dog', 15, DAILY],
    ['Do the shopping from a list', 30, SATURDAY],
    ['Mop the kitchen floor', 20, FRIDAY],
    ['Clean your room and change the sheets', 25, SUNDAY],
    ['Mow the lawn or sweep the path', 35, SATURDAY],
    ['Clear out the fridge', 20, FRIDAY],
  ],
  learning: [
    ['Finish homework before screen time', 15, SCHOOL_DAYS],
    ['Revise for 45 minutes without your phone', 20, MON_WED_FRI],
    ['Read for 30 minutes', 15, DAILY],
    ['Practise a language for 15 minutes', 10, SCHOOL_DAYS],
    ['Work through a practice paper', 35, SATURDAY],
    ['Make flashcards from this week’s notes', 15, FRIDAY],
    ['Practise an instrument for 30 minutes', 15, SCHOOL_DAYS],
    ['Spend an hour on your own project', 25, SUNDAY],
    ['Track what you spent this week', 15, SUNDAY],
    ['Check a news story against a second source', 10, WEDNESDAY],
    ['Learn a repair or first aid skill', 25, SATURDAY],
    ['Help someone younger with homework', 20, TUE_THU],
  ],
  routine: [
    ['Get up and leave on time', 10, SCHOOL_DAYS],
    ['Eat breakfast before school', 5, SCHOOL_DAYS],
    ['Charge your phone outside the bedroom', 10, SCHOOL_NIGHTS],
    ['Exercise for 45 minutes', 15, MON_WED_FRI],
    ['Plan the week in your calendar', 15, SUNDAY],
    ['Make tomorrow’s lunch', 10, SCHOOL_NIGHTS],
    ['Shower and brush teeth', 5, DAILY],
    ['Have lights out by the agreed time', 10, SCHOOL_NIGHTS],
    ['Reset your room in ten minutes', 10, DAILY],
    ['Eat dinner with your phone away', 5, DAILY],
    ['Check deadlines and school messages', 5, SCHOOL_DAYS],
    ['Call a relative', 10, SUNDAY],
  ],
};
